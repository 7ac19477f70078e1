import type { ReactElement } from 'react';

import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';

const STATEMENTS = [
  {
    title: 'On your iPhones and in iCloud',
    subtitle:
      'Each binder is kept in its owner’s iCloud account and uses their storage. Everyone in its circle has a copy on their iPhone.',
  },
  {
    title: 'Nothing comes to us',
    subtitle:
      'This app has no server, no ads, no tracking and no analytics. We can’t see your binders. Apple handles payments.',
  },
  {
    title: 'Encrypted by iCloud',
    subtitle:
      'Apple encrypts a binder on its way to iCloud and while it’s stored there. It’s end-to-end encrypted only when everyone in the circle has turned on Advanced Data Protection.',
  },
  {
    title: 'Your circle sees everything',
    subtitle:
      'Every member can read every note and document. When someone is removed, their copy is erased the next time their iPhone syncs.',
  },
  {
    title: 'What you send out is a copy',
    subtitle:
      'Printouts, shared PDFs, calendar events and backup files aren’t locked, and they stay wherever you put them.',
  },
];

export function PrivacySummary(): ReactElement {
  return (
    <RowGroup>
      {STATEMENTS.map((statement) => (
        <Row key={statement.title} {...statement} />
      ))}
    </RowGroup>
  );
}
