import {
  getPublicationPagesPath,
  type Publication,
  PUBLICATION_PAGE_LINE_COUNT,
  type PublicationLine,
  type PublicationPage,
  PUBLICATIONS_PATH,
} from '@petik/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { type Database, getCollection } from '../core/database';

export function getPublicationRef({ firestore }: Database, publicationId: string) {
  return getCollection<Publication>(firestore, PUBLICATIONS_PATH).doc(publicationId);
}

export function getPublicationPages({ firestore }: Database, publicationId: string) {
  return getCollection<PublicationPage>(firestore, getPublicationPagesPath(publicationId));
}

export async function readPublicationLines(
  transaction: Transaction,
  database: Database,
  publicationId: string,
): Promise<PublicationLine[]> {
  const pages = await transaction.get(getPublicationPages(database, publicationId).orderBy('pageIndex'));
  return pages.docs.flatMap((page) => page.data().lines);
}

export function writePublication(
  transaction: Transaction,
  database: Database,
  { publication, lines }: { publication: Publication; lines: PublicationLine[] },
): void {
  transaction.set(getPublicationRef(database, publication.id), publication);
  for (let pageIndex = 0; pageIndex * PUBLICATION_PAGE_LINE_COUNT < lines.length; pageIndex++) {
    const startIndex = pageIndex * PUBLICATION_PAGE_LINE_COUNT;
    const page = {
      id: String(pageIndex),
      pageIndex,
      lines: lines.slice(startIndex, startIndex + PUBLICATION_PAGE_LINE_COUNT),
    };
    transaction.set(getPublicationPages(database, publication.id).doc(page.id), page);
  }
}

/** Removes the name of a former staff member who deletes their account. A dash reads the same in every language. */
export async function anonymizePublications({ firestore }: Database, userId: string): Promise<void> {
  const { docs } = await getCollection<Publication>(firestore, PUBLICATIONS_PATH)
    .where('publishedByUserId', '==', userId)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.update({ publishedByName: '—' })));
}
