import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { ClipboardService } from './clipboard';
import type { CrashReportService } from './crashReports';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentService } from './documents';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { NetworkService } from './network';
import type { PhotoService } from './photos';
import type { PrintService } from './print';
import type { PushDevice } from './push';
import type { SecureStorage } from './secureStorage';
import type { ShareService } from './share';
import type { OpenSocket } from './socket';

/** The device capabilities that an entry point passes to `createRuntime`. */
export interface Services {
  apiUrl: string;
  /** The transport of the API client. */
  httpAdapter: AxiosAdapter;
  /** The transport of live updates. */
  openSocket: OpenSocket;
  secureStorage: SecureStorage;
  network: NetworkService;
  crashReports: CrashReportService;
  clipboard: ClipboardService;
  share: ShareService;
  photos: PhotoService;
  documents: DocumentService;
  print: PrintService;
  push: PushDevice;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
