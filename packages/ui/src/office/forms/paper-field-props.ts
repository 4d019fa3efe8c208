export const TICKET_NUMBER_FIELD = {
  label: 'Ticket number',
  hint: 'As printed on the copy.',
  autoCapitalize: 'characters',
} as const;

export const REASON_FIELD = {
  label: 'Reason',
  hint: 'Say what became of the phone, and where the paper is kept.',
  multiline: true,
} as const;
