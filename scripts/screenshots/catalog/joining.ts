import { changeSettings, resumeDownload, suspendDownload } from '../deviceSteps';
import {
  enterText,
  openBinder,
  openTab,
  pressControl,
  waitForControl,
  waitForText,
  type Step,
} from '../steps';
import type { Sequence } from '../sequence';

/** Reads the link from the open share dialog, and submits it from another iCloud account. */
const joinFromOtherAccount: Step = async (page) => {
  const invitationMessage = await page.getByText('icloud.com/share').innerText();
  const steps = [
    pressControl('Cancel'),
    changeSettings({ account: 'otherAccount' }),
    waitForText('No binders yet'),
    suspendDownload,
    pressControl('Join with an invitation link'),
    enterText('Invitation link', invitationMessage),
    pressControl('Join'),
    waitForText(/^\d+ items/),
  ];
  for (const step of steps) await step(page);
};

function inviteMember(name: string): Step[] {
  return [
    openBinder,
    openTab('More'),
    pressControl(/^Circle/),
    pressControl('Invite someone'),
    enterText('Their name', name),
    pressControl('Send invitation'),
    waitForControl('Copy'),
  ];
}

/** Joins twice: the first download is shown in the join sheet, and the second on Home. */
export const joiningSequence: Sequence = {
  name: 'joining',
  parameters: {},
  states: {
    'invited-member': [...inviteMember('Ruth'), pressControl('Cancel'), waitForControl(/^Ruth/)],
    'first-download': [
      pressControl(/^Ruth/),
      pressControl('Send invitation again'),
      joinFromOtherAccount,
    ],
    joined: [resumeDownload, waitForText('You’ve joined')],
    'account-switched': [
      pressControl('Go to the binder'),
      openTab('More'),
      pressControl('Binder settings'),
      pressControl(/^Leave binder/),
      pressControl('Leave this binder'),
      waitForText('No binders yet'),
    ],
    'home-first-download': [
      changeSettings({ account: 'available' }),
      ...inviteMember('Sam'),
      joinFromOtherAccount,
      pressControl('Close'),
    ],
    'home-download-paused': [
      changeSettings({ network: 'offline' }),
      resumeDownload,
      waitForText('Download paused'),
    ],
  },
};
