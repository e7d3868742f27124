import { FUNCTIONS_REGION } from '@petik/domain';
import { onRequest } from 'firebase-functions/v2/https';

import type { Dependencies } from '../core/dependencies';
import { getImageResponse } from './getImageResponse';

export function createImageFunctions(dependencies: Dependencies) {
  return {
    productImage: onRequest({ region: FUNCTIONS_REGION, cors: true }, async (request, response) => {
      const { status, headers, body } = await getImageResponse(dependencies.database, request.path);
      response.status(status).set(headers).end(body);
    }),
  };
}
