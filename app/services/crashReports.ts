/** Crash reporting. Error messages are uploaded verbatim, so they must hold no personal data. */
export interface CrashReportService {
  recordError(error: Error): void;
  setMemberId(memberId: string | null): void;
}
