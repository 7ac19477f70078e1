import { changeSettings, resumeDownload, suspendDownload } from '../deviceSteps';
import {
  enterText,
  openBinder,
  openTab,
  press,
  waitForControl,
  waitForText,
  type Step,
} from '../steps';
import type { Tour } from '../tour';

/** Reads the link from the open share dialog, and submits it from another iCloud account. */
const joinFromOtherAccount: Step = async (page) => {
  const invitationMessage = await page.getByText('icloud.com/share').innerText();
  const steps = [
    press('Cancel'),
    changeSettings({ account: 'otherAccount' }),
    waitForText('No binders yet'),
    suspendDownload,
    press('Join with an invitation link'),
    enterText('Invitation link', invitationMessage),
    press('Join'),
    waitForText(/^\d+ items/),
  ];
  for (const step of steps) await step(page);
};

function inviteMember(name: string): Step[] {
  return [
    openBinder,
    openTab('More'),
    press(/^Circle/),
    press('Invite someone'),
    enterText('Their name', name),
    press('Send invitation'),
    waitForControl('Copy'),
  ];
}

/** Joins twice: the first download is shown in the join sheet, and the second on Home. */
export const joiningTour: Tour = {
  name: 'joining',
  parameters: {},
  states: {
    'invited-member': [...inviteMember('Ruth'), press('Cancel'), waitForControl(/^Ruth/)],
    'first-download': [press(/^Ruth/), press('Send invitation again'), joinFromOtherAccount],
    joined: [resumeDownload, waitForText('You’ve joined')],
    'account-switched': [
      press('Go to the binder'),
      openTab('More'),
      press('Binder settings'),
      press(/^Leave binder/),
      press('Leave this binder'),
      waitForText('No binders yet'),
    ],
    'home-first-download': [
      changeSettings({ account: 'available' }),
      ...inviteMember('Sam'),
      joinFromOtherAccount,
      press('Close'),
    ],
    'home-download-paused': [
      changeSettings({ network: 'offline' }),
      resumeDownload,
      waitForText('Download paused'),
    ],
  },
};
