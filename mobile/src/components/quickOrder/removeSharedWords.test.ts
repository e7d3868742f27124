import { removeSharedWords } from './removeSharedWords';

describe('removeSharedWords', () => {
  it('keeps only the words that tell the names apart', () => {
    expect(removeSharedWords(['Lada Benggala Hijau', 'Lada Benggala Merah'])).toEqual(['Hijau', 'Merah']);
  });

  it('keeps the full names when one has no word of its own', () => {
    expect(removeSharedWords(['Tomato', 'Cherry Tomato'])).toEqual(['Tomato', 'Cherry Tomato']);
  });
});
