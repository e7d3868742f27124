import indexFile from '../../../firestore.indexes.json';

interface IndexField {
  fieldPath: string;
  order: string;
}

interface IndexUsage {
  reports?: { index: { name: string; fields: IndexField[] } }[];
}

/** The emulator lists equality fields first and alphabetically, so firestore.indexes.json does too. */
function formatIndex(collectionId: string, fields: IndexField[]): string {
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  return `${collectionId}: ${fieldTexts.join(', ')}`;
}

const declaredIndexes = indexFile.indexes.map(({ collectionGroup, fields }) =>
  formatIndex(collectionGroup, fields),
);

/**
 * Lists the composite indexes that the project's queries so far have needed and firestore.indexes.json lacks.
 * The emulator runs every query without an index, but reports the ones that it would use.
 */
export async function listMissingIndexes(projectId: string): Promise<string[]> {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The emulator's index report returned HTTP status ${response.status}`);
  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports
    .map(({ index }) => formatIndex(index.name.split('/').at(-3) ?? '', index.fields))
    .filter((index) => !declaredIndexes.includes(index));
}
