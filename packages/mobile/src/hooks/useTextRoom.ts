// The least width to keep for some text, which grows with the text size. In a
// row that wraps, whatever stands beside the text moves below it sooner.

import { useTextScale } from '../components/Text';

export const useTextRoom = (atNormalSize: number) => ({
  flexGrow: 1,
  flexShrink: 1,
  minWidth: 0,
  flexBasis: atNormalSize * useTextScale(),
});
