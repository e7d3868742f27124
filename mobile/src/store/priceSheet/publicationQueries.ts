import {
  getPublicationPagesPath,
  publicationPageSchema,
  PUBLICATIONS_PATH,
  publicationSchema,
  type Publication,
  type PublicationPage,
} from '@petik/domain';

import type { CollectionQuery, DocumentQuery } from '../../services/types';

export const PUBLICATIONS_QUERY: CollectionQuery<Publication> = {
  path: PUBLICATIONS_PATH,
  schema: publicationSchema,
  orderBy: [['publishedAt', 'desc']],
};

export function createPublicationQuery(publicationId: string): DocumentQuery<Publication> {
  return { path: `${PUBLICATIONS_PATH}/${publicationId}`, schema: publicationSchema };
}

export function createPublicationPagesQuery(publicationId: string): CollectionQuery<PublicationPage> {
  return {
    path: getPublicationPagesPath(publicationId),
    schema: publicationPageSchema,
    orderBy: [['pageIndex', 'asc']],
  };
}
