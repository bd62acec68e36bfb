const { randomUUID } = require('node:crypto');
const { tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { installWebRtcProbe, readMediaState } = require('./support/webRtcProbe');

const RELEASED = { liveTracks: [], connections: [] };
const AUDIO = { receivedKinds: ['audio'] };
const AUDIO_AND_VIDEO = { receivedKinds: ['audio', 'video'] };

/** Returns one page for each member, showing a new chat between them. */
async function openTeamChat(openApp, members, iceTransportPolicy = 'all') {
  const chat = await members[0].api.post('/chats', {
    kind: 'team',
    id: randomUUID(),
    memberIds: members.slice(1).map(({ user }) => user.id),
  });
  const preparePage = (page) => page.addInitScript(installWebRtcProbe, iceTransportPolicy);
  // Without these grants Chromium announces its ICE candidates to the local network by mDNS.
  const permissions = ['camera', 'microphone'];
  return Promise.all(
    members.map((member) =>
      openApp(member, { path: `/chats/${chat.id}`, preparePage, permissions }),
    ),
  );
}

async function expectMediaState(pages, expectedState) {
  for (const page of pages)
    await expect.poll(() => readMediaState(page)).toMatchObject(expectedState);
}

test('a video call carries media both ways and releases the devices', async ({
  openApp,
  workshop,
}) => {
  const [caller, callee] = await openTeamChat(openApp, [
    workshop.owner,
    await workshop.addManager(),
  ]);

  await tapButton(caller, 'Video call');
  await tapButton(callee, 'Answer');
  await expectMediaState([caller, callee], {
    liveTracks: ['audio', 'video'],
    connections: [AUDIO_AND_VIDEO],
  });

  await tapButton(caller, 'Hang up');
  await expectMediaState([caller, callee], RELEASED);
  await expect(caller.getByText('Outgoing video call')).toBeVisible();
});

test('a relay-only video call carries media through coturn', async ({ openApp, workshop }) => {
  test.skip(!process.env.TURN_URLS, 'TURN_URLS is not set');
  const members = [workshop.owner, await workshop.addTechnician()];
  const [caller, callee] = await openTeamChat(openApp, members, 'relay');

  await tapButton(caller, 'Video call');
  await tapButton(callee, 'Answer');

  await expectMediaState([caller, callee], {
    connections: [{ ...AUDIO_AND_VIDEO, isRelayed: true }],
  });
});

test('a call resumes after the socket reconnects', async ({ openApp, workshop }) => {
  const members = [workshop.owner, await workshop.addManager('Marta Novak')];
  const [caller, callee] = await openTeamChat(openApp, members);
  await tapButton(caller, 'Audio call');
  await tapButton(callee, 'Answer');
  await expectMediaState([callee], { connections: [AUDIO] });

  await callee.context().setOffline(true);
  await expect(callee.getByText('Reconnecting…')).toBeVisible();
  await callee.getByRole('switch', { name: 'Mute' }).click();
  await callee.context().setOffline(false);

  await expect(caller.getByText('Marta is muted')).toBeVisible();
  await expect(callee.getByText('Reconnecting…')).toBeHidden();
});

test('a third member joins a team call and leaves it', async ({ openApp, workshop }) => {
  const members = [workshop.owner, await workshop.addManager(), await workshop.addTechnician()];
  const [owner, manager, technician] = await openTeamChat(openApp, members);
  await tapButton(owner, 'Audio call');
  await tapButton(manager, 'Answer');
  await tapButton(technician, 'Decline');

  await tapButton(technician, 'Join');
  await expectMediaState([owner, manager, technician], { connections: [AUDIO, AUDIO] });

  await tapButton(technician, 'Hang up');
  await expectMediaState([technician], RELEASED);
  for (const page of [owner, manager]) await page.getByRole('switch', { name: 'Camera' }).click();
  await expectMediaState([owner, manager], { connections: [AUDIO_AND_VIDEO] });
});
