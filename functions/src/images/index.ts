import { FUNCTIONS_REGION } from '@petik/domain';
import { onRequest } from 'firebase-functions/v2/https';

import { createCallable } from '../core/createCallable';
import type { Dependencies } from '../core/dependencies';
import { getImageResponse } from './getImageResponse';
import { uploadImage } from './uploadImage';

export function createImageFunctions(dependencies: Dependencies) {
  return {
    uploadImage: createCallable(dependencies, 'uploadImage', uploadImage, { memory: '1GiB', concurrency: 2 }),
    productImage: onRequest({ region: FUNCTIONS_REGION, cors: true }, async (request, response) => {
      const { status, headers, body } = await getImageResponse(dependencies.database, request.path);
      response.status(status).set(headers).end(body);
    }),
  };
}
