import { randomUUID } from 'expo-crypto';

import { selectIsInCall, updateCall, useCallStore } from '../../stores/callStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSocketStore } from '../../stores/socketStore';
import { isRingingFor } from '../../utils/calls';
import { fetchCall, fetchOngoingCalls } from '../api/calls';
import { reportUnlessApiError } from '../crashReports';
import { queryClient } from '../queryClient';
import { subscribeToFrames } from '../socket/socket';
import { CallController } from './CallController';

const END_REASONS_BY_ERROR_CODE = {
  already_in_call: 'alreadyInCall',
  call_full: 'full',
  nobody_to_call: 'nobodyToCall',
  rate_limited: 'rateLimited',
};

let adapters = null;
// The latest call's controller. It outlives its call to deliver a `call.end` after a reconnect.
let controller = null;
let stateFrameCount = 0;

function getUserId(session = useSessionStore.getState()) {
  return session.profile?.user?.id;
}

function isInCall() {
  return selectIsInCall(useCallStore.getState());
}

function createController(call) {
  controller = new CallController(call, getUserId(), adapters);
  return controller;
}

function findController(callId) {
  return controller?.callId === callId ? controller : null;
}

export const minimizeCall = () => updateCall({ isMinimized: true });
export const expandCall = () => updateCall({ isMinimized: false });
export const leaveCall = () => controller.leaveCall();
export const setMuted = (isMuted) => controller.localMedia.setMuted(isMuted);
export const setCameraOn = (isOn) => controller.localMedia.setCameraOn(isOn);
export const flipCamera = () => controller.localMedia.flipCamera();
export const setSpeakerOn = (isOn) => controller.setSpeakerOn(isOn);

/** Rings the chat's other members. During another call, shows that call instead. */
export function startCall({ chatId, title, isVideo = false }) {
  if (isInCall()) expandCall();
  else createController({ id: randomUUID(), chatId, title, isVideo }).placeCall();
}

export function joinCall(call) {
  if (isInCall()) expandCall();
  else createController(call).acceptCall();
}

export function acceptCall() {
  if (controller.status === 'incoming') controller.acceptCall();
}

export function dismissEndedCall() {
  if (!isInCall()) useCallStore.setState({ call: null });
}

/** The call screen covers every route, so call this before navigating from a toast or a push. */
export function hideCallScreen() {
  if (isInCall()) minimizeCall();
  else dismissEndedCall();
}

function applyServerCall(call) {
  if (findController(call.id)) controller.applyServerCall(call);
  else if (!isInCall() && isRingingFor(call, getUserId())) createController(call).startRinging();
}

/** Repeats a request that a frame overtook, since its response could show an ended call ringing. */
async function fetchCurrentState(sendRequest) {
  const initialFrameCount = stateFrameCount;
  const result = await sendRequest();
  return initialFrameCount === stateFrameCount ? result : fetchCurrentState(sendRequest);
}

/** Rings only if the server says that the call still rings. Resolves to the call. */
export async function openIncomingCall(callId) {
  const call = await fetchCurrentState(() => fetchCall(callId));
  applyServerCall(call);
  return call;
}

async function synchronizeIncomingCalls() {
  if (controller?.status === 'incoming') await openIncomingCall(controller.callId);
  if (isInCall()) return;
  const calls = await fetchCurrentState(fetchOngoingCalls);
  calls.forEach(applyServerCall);
}

function handleStateFrame({ call }) {
  stateFrameCount += 1;
  applyServerCall(call);
  queryClient.invalidateQueries({ queryKey: ['calls', call.chatId] });
}

function handleErrorFrame({ id, code, frameType, details }) {
  if (frameType !== 'call.invite' && frameType !== 'call.accept') return;
  if (code === 'call_in_progress') findController(id)?.switchToCall(details.callId);
  else findController(id)?.finishCall(END_REASONS_BY_ERROR_CODE[code] ?? 'failed');
}

function handleSocketChange({ status }) {
  controller?.handleSocketChange();
  if (status === 'connected') synchronizeIncomingCalls().catch(reportUnlessApiError);
}

function resetCalls() {
  controller?.leaveCall();
  controller = null;
  dismissEndedCall();
}

/** Handles call frames until the returned function is called. */
export function startCallService({ webRtc, callAudio }) {
  adapters = { webRtc, callAudio };
  const unsubscribeFunctions = [
    subscribeToFrames('call.invite', handleStateFrame),
    subscribeToFrames('call.accept', handleStateFrame),
    subscribeToFrames('call.end', handleStateFrame),
    subscribeToFrames('call.signal', (data) =>
      findController(data.callId)?.mesh?.handleSignal(data),
    ),
    subscribeToFrames('error', handleErrorFrame),
    useSocketStore.subscribe(handleSocketChange),
    useSessionStore.subscribe((session, previousSession) => {
      if (getUserId(session) !== getUserId(previousSession)) resetCalls();
    }),
  ];

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    resetCalls();
  };
}
