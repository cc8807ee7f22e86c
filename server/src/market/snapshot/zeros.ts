const SLAB_BYTES = 64 * 1024;

let slab = new ArrayBuffer(0);
let used = 0;

/**
 * A short-lived array. A report makes hundreds, and allocating one takes longer than filling it, so
 * they are cut from shared slabs, as Node's small buffers are. One that is kept keeps its slab.
 */
export function zeros(length: number): Int32Array {
  const bytes = length * Int32Array.BYTES_PER_ELEMENT;
  if (used + bytes > slab.byteLength) {
    slab = new ArrayBuffer(Math.max(bytes, SLAB_BYTES));
    used = 0;
  }
  used += bytes;
  return new Int32Array(slab, used - bytes, length);
}
