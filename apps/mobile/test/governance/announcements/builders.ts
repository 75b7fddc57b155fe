export function buildAnnouncement(fields = {}) {
  return {
    id: 'announcement-1',
    revision: 0,
    title: 'Pool opens Saturday',
    text: 'Bring a towel.',
    pinnedUntil: null,
    authorName: 'Grace Kim',
    createdAt: '2027-03-08T14:00:00.000Z',
    editedAt: null,
    attachments: [],
    isOnPaper: false,
    delivery: null,
    ...fields,
  };
}

export function buildDelivery(fields = {}) {
  return {
    emailCount: 57,
    deviceCount: 31,
    sendingEmailCount: 0,
    sendingDeviceCount: 0,
    heldEmailCount: 0,
    failedEmailCount: 0,
    mailedCount: 0,
    toMailCount: 0,
    unreachedUnitCount: 0,
    unreachedUnits: [],
    ...fields,
  };
}

export function buildUnreachedUnit(fields = {}) {
  return { id: 'unit-9d', label: '9D', ownerNames: ['Walter Boyd'], reason: 'no_address', ...fields };
}
