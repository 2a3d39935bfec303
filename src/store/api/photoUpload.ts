import type { SaveVendorPhotoApiArg } from './endpoints.generated';
import type { ApiRequest } from './sendRequest';

/** The generated endpoint would send its body as JSON. */
export function createPhotoUploadRequest({ body }: SaveVendorPhotoApiArg): ApiRequest {
  const formData = new FormData();
  formData.append('photo', body.photo);
  // Without this header axios labels the body as URL-encoded on React Native, and Android refuses it.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return { url: '/vendor/photo', method: 'PUT', body: formData, headers };
}
