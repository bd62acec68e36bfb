export const OPEN_STAGES = ['received', 'inRepair', 'painting', 'qualityCheck', 'ready'];
export const STAGE_SEQUENCE = [...OPEN_STAGES, 'issued'];

export const STAGES = {
  received: { label: 'Received', tone: 'neutral' },
  inRepair: { label: 'In repair', tone: 'info' },
  painting: { label: 'Painting', tone: 'violet' },
  qualityCheck: { label: 'Quality check', tone: 'warning' },
  ready: { label: 'Ready', tone: 'success' },
  issued: { label: 'Issued', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};
