import type { Watch } from '../../src/api/core/watch';

export function readFirstValue<Data>(watch: Watch<Data>): Promise<Data> {
  let stop: () => void;
  return new Promise<Data>((resolve, reject) => {
    stop = watch(resolve, reject);
  }).finally(() => stop());
}
