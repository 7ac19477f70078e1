import { findInvitationUrl } from './invitationLink';

test.each([
  '  https://www.icloud.com/share/0aB-c_9#Family_Binder\n',
  'Join Mom’s binder: https://www.icloud.com/share/0aB-c_9. Thanks!',
  '<https://www.icloud.com/share/0aB-c_9>',
  'iCloud.com/share/0aB-c_9',
  '\u200ehttps://www.icloud.com/share/0aB\u200b-c_9',
])('finds the link in %j', (text) => {
  expect(findInvitationUrl(text)).toBe('https://www.icloud.com/share/0aB-c_9');
});

test.each(['', 'see you soon', 'https://noticloud.com/share/abc', 'https://www.icloud.com/share/'])(
  'finds no link in %j',
  (text) => {
    expect(findInvitationUrl(text)).toBeNull();
  },
);
