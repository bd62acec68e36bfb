export { MemberStack as default } from '../../../components/shell/MemberStack';

// A deep link to a detail screen keeps the tabs under it, so Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
