import type { Photo, PhotoService } from '../../app/services/photos';
import { createFormFile } from './formFile';

/** A PNG of a receipt, 300 by 400 px. */
const RECEIPT_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAASwAAAGQCAMAAAAjq61JAAAABlBMVEX//fU3QVGUlYxJAAAEpklEQVR42u3dYXubIBQGUO7//9N7tq4KCMZsRdGc86FLbGrwLSJZyU1KAAAAAAAAAAAAAAAAB8Vvm9sR2fZ14/qdyO8c2HXK97bZQX8f00XVSKg4hpdhNQ+1+tb9w1piWO98f03FpsjCKn6+DKK36zKs7Q5ucg62jjz7xrGwUjOs+m6+/xuGVfSI7ITZhJXeDiseGFY6Gla8HVb6tLCW028/rNdn4cPDKq6GWYL1dbJzLduehWv0h3Zww7DSsbDSh4eVjdLbgav8mXd71tPHrN2wXo9Z5Tz0oVOH/PDirUlpVI+7f1iHJ6VpnZr+06S0tesbhrX/cufr3pGw4sWuHxDWzgvp/jnZOqXaLw6bD2ufn3GfuBr/RZN1kENhxc6uHxMWAAAAAAAAAAAAAAAAAAAAAO85UFgiXtxPcX2bq4Img543vS70MltYX0VIek2IYS2KH3nQ2WHtbjsnrKVwTFUOOMX6sCjKySw1ZNKZZWJid2OM+/1FdTOv7JRti+avLcrz+Ky0ojtmDQ5rW1Q1f7riViwbotnzTzsbo3Wirb+4vKXjLi3fF5Tpw9oducaGldZfx17PinSbsAa3pd+fsrCWgf5Tw6qDiduHNXLqUF4DqzEr1dfFsplRPOy86VbRlvz3F2PnWfUnLNQd+XtbPk3YvrA4OaxUlB+sjyOpDAgAAAAAAADA7dzwj92xt/Lv6tXKs2WVfV2zWrZdvFp55szKO5HOXK1cPnHMfJJetpit6L5ZWDFv74sLlkmuw2Lj6WLSc7XX309brXynsDqNipTOWq18s7B67yCaYLXyDcKKNDqseExY7XfMDLimRLXE9nvbnFfD8nSL+uJ4ymrl1Fq3POU8K7arlaP4iPlL2myFtLCEBQAAAAAAAPyH5l+787+PT7mWLfqHMXC1cnO5cjRuTZTVtmHRLrj308/8YuuMYTVadtlq5VQuSNkUDp9kZU0nrJNXKzd71hmL8v8nrHVN2RlhFU/SK0E60WrA6AzwAxfg3jas5iUpYo6wlpV1+Rq7ybI6b8w61LNmuTxGuiKsToX+ycOKvenE0AW4aad6cnU1zN7ac2Vm+RhQvJtm/NW69REsjY5UF2G++NXO2pgTX+4AAAAAAAAAAADA9Vor5p5yCwAAAAAAAAAA+FnR+EjhaBXzijkam7W6eSQpO44xbcj/3Zaxmyasr4+2Tp2PAq9qycXYsLJSzlXxull6Vv3Z5FeG1WjPWstyprDSblhji84+JKzqHBBWdLNaWzmwXPCLsPImzBVWt469sNqjeC+si07DZfYyWViRLg6rNXWYtGfF3gPOmDq0JqWbWthzhNWorRzVIcTwvr2prZyFNUEV+KhejxXBhXdYAAAAAAAAAAAAAAAAAAAAAAAAANxAVuJ7v3ScwnJFDsIS1qiwyvr1UWzbqeGeV+4fXJN1nrDWqrDLrXVbszJsbL98Slj1YUZVFTZSN6xo/MTHhFVdIf/ciiSsZrncRs/qpVWNVJ8XVudWCKsXVmxja6X18WH9LRfdCHD7CqAevfJK6x8xwH8N73Ggx0Repj+bopnDmtnL6rz/sxACAAAAAAAAAAAAAADA9X4BnwUHw0WEkKMAAAAASUVORK5CYII=';

function createReceiptPhoto(): Photo {
  return {
    uri: `data:image/png;base64,${RECEIPT_BASE64}`,
    formPart: createFormFile(RECEIPT_BASE64, 'receipt.png', 'image/png'),
  };
}

/** A camera and a library that both return the same receipt. */
export function createFakePhotos() {
  let isCameraAllowed = true;
  const service: PhotoService = {
    pickPhoto: async (source) =>
      source === 'camera' && !isCameraAllowed
        ? { status: 'denied' }
        : { status: 'picked', photo: createReceiptPhoto() },
    clearCache: async () => {},
  };
  return {
    ...service,
    setCameraAllowed: (isAllowed: boolean) => void (isCameraAllowed = isAllowed),
  };
}
