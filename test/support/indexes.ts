import declared from '../../firestore.indexes.json';

const nameOf = ({ fields }, collection) =>
  `${collection}: ${fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`)
    .join(', ')}`;

export const DECLARED_INDEXES = declared.indexes.map(index => nameOf(index, index.collectionGroup));

/** The composite indexes that a project's queries have needed. The emulator enforces none. */
export async function indexesUsedBy({ projectId }) {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { reports = [] } = await response.json();
  return reports
    .map(({ index }) => nameOf(index, index.name.match(/collectionGroups\/([^/]+)/)[1]))
    .filter(name => name.includes(','));
}
