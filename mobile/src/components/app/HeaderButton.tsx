import { useWindowDimensions } from 'react-native';

import { Button, IconButton, type IconComponent } from '../ui';

/** In points at the default text size. Below this, a title and a labelled button do not fit on one line. */
const MIN_LABELLED_WINDOW_WIDTH = 370;

/** A header action that shows its label beside the icon when the window has room. */
export function HeaderButton(props: { icon: IconComponent; label: string; onPress: () => void }) {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale >= MIN_LABELLED_WINDOW_WIDTH ? (
    <Button variant="secondary" size="small" {...props} />
  ) : (
    <IconButton {...props} />
  );
}
