import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { CrashReportService } from './crashReports';
import type { DateTimePickerProps } from './dateTimePicker';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { NetworkService } from './network';
import type { PhotoService } from './photos';
import type { SecureStorage } from './secureStorage';
import type { ShareService } from './share';

/** The device capabilities that an entry point passes to `createRuntime`. */
export interface Services {
  apiUrl: string;
  /** The transport of the API client. */
  httpAdapter: AxiosAdapter;
  secureStorage: SecureStorage;
  network: NetworkService;
  crashReports: CrashReportService;
  share: ShareService;
  photos: PhotoService;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
