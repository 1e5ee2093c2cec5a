import { ApiError } from '../../api/ApiError';
import { runTasks } from '../background/runTasks';

const ITEMS = [1, 2, 3, 4, 5, 6, 7, 8];

it.each(['offline', 'unreachable', 'timeout'])('stops when the server is %s', async (kind) => {
  const task = jest.fn().mockRejectedValue(new ApiError(kind));

  expect(await runTasks(ITEMS, task)).toBe(false);

  expect(task).toHaveBeenCalledTimes(3);
});

it('continues when the server reports that one source timed out', async () => {
  const task = jest.fn().mockRejectedValue(new ApiError('timeout', { section: 'fuel' }));

  await runTasks(ITEMS, task);

  expect(task).toHaveBeenCalledTimes(8);
});

it('starts no task after the signal aborts', async () => {
  const controller = new AbortController();
  const task = jest.fn(async () => controller.abort());

  await runTasks(ITEMS, task, controller.signal);

  expect(task).toHaveBeenCalledTimes(1);
});
