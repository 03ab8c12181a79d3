import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { boxAround, SAO_PAULO } from '@frutear/core/geo';
import { startBackend } from '../../test/support/backend';
import { createCellCounter } from '../src/modules/trees/clusters';

const backend = await startBackend();
after(backend.dispose);

test('a tree that is both reported and by a blocked author is subtracted once', async () => {
  const [viewer, author] = [await backend.createUser(), await backend.createUser()];
  const { treeIds } = await backend.createWalk(author);
  await backend.createTree(viewer);
  await backend.sendReports([viewer], 'tree', treeIds[0]);
  await viewer.put(`/blocks/${author.id}`);

  const countTreesByCell = createCellCounter(backend.getModules().context.db);
  const cells = await countTreesByCell(viewer.id, boxAround(SAO_PAULO, 1000), null);
  assert.deepEqual(
    cells.map(({ count }) => count),
    [1],
  );
});
