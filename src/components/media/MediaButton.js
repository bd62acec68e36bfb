import { IconButton } from '../ui/IconButton';

/** An `IconButton` for a `MediaScreen`. */
export function MediaButton(props) {
  return <IconButton color="onNavy" fill="mediaControl" {...props} />;
}
