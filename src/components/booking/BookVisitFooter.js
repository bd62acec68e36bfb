import { BookButton } from '../clientApp/BookButton';
import { ScreenFooter } from '../ui/ScreenFooter';

export function BookVisitFooter({ label }) {
  return (
    <ScreenFooter>
      <BookButton label={label} />
    </ScreenFooter>
  );
}
