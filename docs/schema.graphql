enum AddOutcome {
  alreadyMember
  deactivated
  invited
  joined
}

type AddedMember {
  invitation: IssuedCode
  memberId: UUID!
  outcome: AddOutcome!
}

type Cause {
  """As `flag`, it makes a search list them."""
  cause: String!

  """Counting stopped at `tickets`."""
  more: Boolean!
  tickets: Int!
}

type ChangeLogEntry {
  at: Instant!
  author: String!
  id: UUID!

  """Why it was refused."""
  notApplied: String
  summary: String!
  values: [ChangedValue!]!
}

type ChangeLogPage {
  entries: [ChangeLogEntry!]!

  """The next page’s cursor."""
  older: String
}

type ChangedValue {
  after: String!
  before: String
  label: String!
}

"""
Changed set-up rows by entity, and the facts of each changed truck and ticket.
"""
scalar Changes

input CloseInput {
  closeAccuracyM: Float!
  closeLat: Float!
  closeLng: Float!
  disposalSiteId: UUID!
  outOfBoundaryClose: Boolean!
  percentFull: Int!
}

type CodeOffer {
  displayName: String!
  email: String!
  hasAccount: Boolean!
  projectId: UUID!
  projectName: String!
  purpose: CodePurpose!
  role: Role!
}

enum CodePurpose {
  invitation
  reset
}

input CreateTicketInput {
  debrisTypeId: UUID!

  """This device’s counter, which ends the ticket number."""
  deviceSeq: Int!
  loadAccuracyM: Float!
  loadAt: Instant!
  loadLat: Float!
  loadLng: Float!
  loadSiteId: UUID!
  notes: String! = ""
  outOfBoundaryLoad: Boolean!
  projectId: UUID!

  """New for each change; the same on a retry."""
  requestId: UUID!
  truckId: UUID!
}

type DayTotal {
  day: String!
  debrisTypeId: UUID
  kind: Kind!
  quantity: Float!
}

enum DecisionType {
  approved
  discarded
  withdrawn
}

type Device {
  id: String!
  lastSyncAt: Instant
  lastSyncBy: String
  name: String!

  """The names of this project’s members who are signed in on it."""
  signedIn: [String!]!

  """As of its last sync."""
  unsent: Int
}

"""
Without the id and secret of an earlier sign-in, a new device is issued.
"""
input DeviceInput {
  id: String
  name: String!
  secret: String
}

type DownloadProgress {
  done: Int!

  """The error message if `state` is `failed`."""
  message: String
  state: DownloadState!

  """Zero until the work is counted, and for a PDF."""
  total: Int!
}

enum DownloadState {
  cancelled
  failed
  running
  sent
  waiting
}

"""A fact with its receipt, as JSON."""
scalar FactData

type FoundTickets {
  """The cursor of the next page. Even a short or empty page may have one."""
  older: String

  """Newest first."""
  tickets: [TicketData!]!
}

"""Milliseconds since 1970, UTC."""
scalar Instant

type Invoice {
  approval: InvoiceDecision
  billedCents: Float

  """Empty for all contractors."""
  contractor: String!
  decisions: [InvoiceDecision!]!
  fileName: String!
  id: UUID!
  importedAt: Instant!
  importedBy: UUID!
  number: String!
  rowCount: Int!
  status: InvoiceStatus!
  through: String
}

type InvoiceChanges {
  differenceCents: Float!
  invoiceId: UUID!
  page: [TicketChangedSinceApproval!]!
  tickets: Int!
  unpriced: Int!
}

type InvoiceCheck {
  approvedCents: Float!
  billedCents: Float!

  """For `approveInvoice`."""
  fingerprint: String!
  groups: [VerdictGroup!]!
}

type InvoiceDecision {
  amountCents: Float
  at: Instant!
  authorId: UUID!
  id: UUID!
  reason: String
  type: DecisionType!
}

type InvoiceLine {
  approvedCents: Float!
  billedCents: Float
  notes: [String!]!
  price: Price
  row: Int!
  ticketId: UUID
  ticketNo: String!
}

enum InvoiceStatus {
  approved
  discarded
  waiting
}

"""The server keeps only a hash, so it cannot show a code again."""
type IssuedCode {
  code: String!
  expiresAt: Instant!
  purpose: CodePurpose!
}

type ItemResult {
  message: String
  outcome: PushOutcome!
}

"""Any JSON value."""
scalar JSON

enum Kind {
  hanger
  haulOut
  haulOutByWeight
  leaner
  load
  loadByWeight
  stump
  whiteGoods
}

type KindTotal {
  kind: Kind!

  """In hundredths of the kind’s unit."""
  quantity: Float!
  tickets: Int!
}

type Me {
  email: String!
  isServerAdmin: Boolean!
  memberships: [Membership!]!
  userId: UUID!
}

input MemberInput {
  displayName: String!
  email: String!
  role: Role!
}

type Membership {
  memberId: UUID!
  project: Project!
  role: Role!
}

type Mutation {
  """
  Adds all or none, and answers in order. A repeat changes no member and ends no code.
  """
  addMembers(members: [MemberInput!]!, projectId: UUID!): [AddedMember!]!

  """
  Refuses if the check would no longer pay what it did when it had this fingerprint.
  """
  approveInvoice(
    fingerprint: String!

    """New for each decision. A repeat does nothing."""
    id: UUID!
    invoiceId: UUID!
    projectId: UUID!
  ): Invoice!

  """False if it had already ended."""
  cancelDownload(id: UUID!, projectId: UUID!): Boolean!

  """Ends the account’s other sign-ins."""
  changePassword(currentPassword: String!, newPassword: String!): Boolean!

  """
  What a code is for. A mutation, so that the code is never sent in a URL.
  """
  checkCode(code: String!): CodeOffer!

  """For server admins. The project starts with the usual debris types."""
  createProject(id: UUID!, shortCode: String!, values: JSON!): Project!

  """Opens a load ticket. A load that breaks a rule is kept, with findings."""
  createTicket(input: CreateTicketInput!): Ticket!
  discardInvoice(
    """New for each decision. A repeat does nothing."""
    id: UUID!
    invoiceId: UUID!
    projectId: UUID!
    reason: String!
  ): Invoice!

  """
  Adds or updates all of these sites, matched by kind and name, or none. Gives how many changed.
  """
  importSites(projectId: UUID!, sites: [JSON!]!): Int!

  """Ends the member’s earlier codes."""
  issueCode(memberId: UUID!, projectId: UUID!, purpose: CodePurpose!): IssuedCode!

  """Redeems an invitation to the caller’s own address."""
  joinProject(code: String!): Boolean!

  """Takes an item that was set aside off the review queue."""
  markDealtWith(digest: String!, note: String!, projectId: UUID!): Boolean!
  prepareDownload(projectId: UUID!, report: JSON!): PreparedDownload!

  """
  Takes a phone’s queue of facts and edits. Repeating an item is a success.
  """
  push(items: [JSON!]!, projectId: UUID!): PushResult!

  """
  Sets the password and signs in. An invitation to an account that exists takes its present password.
  """
  redeemCode(code: String!, device: DeviceInput!, password: String!): SignedIn!
  removeRate(baseVersion: Int!, id: UUID!, projectId: UUID!): Boolean!

  """
  Gives a phone that turned out to be a copy of another an identity of its own.
  """
  renewDevice: SignedIn!

  """
  Adds a rate, from base version 0, or changes one. A repeat does nothing.
  """
  saveRate(baseVersion: Int!, id: UUID!, projectId: UUID!, values: JSON!): Boolean!
  signIn(device: DeviceInput!, email: String!, password: String!): SignedIn!
  signOut: Boolean!

  """Ends the sign-ins of this project’s members on a device."""
  signOutDevice(deviceId: String!, projectId: UUID!): Boolean!

  """
  Closes or voids a ticket. On a stale `version` a void is refused with CONFLICT; a close is kept, and the earliest close counts.
  """
  updateTicket(input: UpdateTicketInput!): Ticket!
  withdrawApproval(
    approvalId: UUID!

    """New for each decision. A repeat does nothing."""
    id: UUID!
    invoiceId: UUID!
    projectId: UUID!
    reason: String!
  ): Invoice!
}

type Overview {
  balances: [SiteBalance!]!
  contractors: [Share!]!

  """The last 30."""
  days: [DayTotal!]!
  debrisTypes: [Share!]!
  quietPhones: [QuietPhone!]!

  """By disposal site."""
  sites: [Share!]!
  today: String!
}

type PreparedDownload {
  id: UUID!
  name: String!

  """
  A secret single-use GET path. It expires in two minutes and needs no header.
  """
  path: String!
}

type Price {
  amountCents: Float!
  per: String!

  """In hundredths of `per`."""
  quantity: Int!
  rateCents: Int!
}

type Project {
  certValidityDays: Int!
  createdAt: Instant!
  eventName: String!
  id: UUID!
  name: String!
  shortCode: String!
  status: ProjectStatus!
  timeZone: String!
}

enum ProjectStatus {
  active
  closed
}

type PullResult {
  changes: Changes!
  cursor: String!
  epoch: String!
  hasMore: Boolean!

  """The cursor was no longer good, so this page starts from nothing."""
  reset: Boolean!
  serverTime: Instant!

  """A renewed token, about once a day."""
  token: String
}

enum PushOutcome {
  needsAuthor
  notApplied
  setAside
  stored
}

type PushResult {
  deviceIsCloned: Boolean!

  """Changes when the server is restored."""
  epoch: String!

  """In the items’ order."""
  results: [ItemResult!]!
  serverTime: Instant!
}

type Query {
  """What admins did, newest first, 50 entries a page."""
  changeLog(cursor: String, projectId: UUID!): ChangeLogPage!

  """The approved invoices whose tickets have changed since."""
  changedInvoices(projectId: UUID!): [InvoiceChanges!]!

  """Those that have payable tickets."""
  contractors(projectId: UUID!): [String!]!
  devices(projectId: UUID!): [Device!]!
  download(id: UUID!, projectId: UUID!): DownloadProgress!
  invoice(invoiceId: UUID!, projectId: UUID!): Invoice!
  invoiceChanges(afterRow: Int! = 0, invoiceId: UUID!, projectId: UUID!): InvoiceChanges!

  """
  As it was approved, or else against the tickets and rates of this moment.
  """
  invoiceCheck(invoiceId: UUID!, projectId: UUID!): InvoiceCheck!

  """The next 50 rows with one verdict."""
  invoiceLines(afterRow: Int! = 0, invoiceId: UUID!, projectId: UUID!, verdict: Verdict!): [InvoiceLine!]!

  """Newest first."""
  invoices(projectId: UUID!): [Invoice!]!
  listTickets(
    first: Int! = 1000
    projectId: UUID!

    """The cursor of an earlier answer."""
    updatedAfter: String
  ): TicketPage!
  listTrucks(
    first: Int! = 1000
    projectId: UUID!

    """The cursor of an earlier answer."""
    updatedAfter: String
  ): TruckPage!
  me: Me!

  """
  Which of these photos the server lacks, so that a phone resends no others.
  """
  missingPhotos(photoIds: [UUID!]!, projectId: UUID!): [UUID!]!
  overview(projectId: UUID!): Overview!

  """
  What changed after a cursor. Without one: set-up, trucks, open and recent tickets.
  """
  pull(
    """Trucks or tickets in one page."""
    limit: Int! = 400
    projectId: UUID!

    """How many items wait on the phone."""
    unsent: Int
    updatedAfter: String
  ): PullResult!
  rates(projectId: UUID!): [Rate!]!
  reviewQueue(projectId: UUID!): ReviewQueue!
  searchTickets(cursor: String, filter: JSON!, limit: Int! = 50, projectId: UUID!): FoundTickets!
  searchTotals(filter: JSON!, projectId: UUID!): SearchTotals!

  """Up to 100 items that were kept but not counted, those that wait first."""
  setAside(projectId: UUID!): [SetAsideItem!]!
  ticketRecord(projectId: UUID!, ticketId: UUID!): TicketRecord!

  """Each tower monitor’s load calls over the week that ends with `day`."""
  towerCalls(day: String!, projectId: UUID!): [TowerCalls!]!

  """
  Payable tickets that are neither on this invoice nor paid. Oldest first, 50 a page.
  """
  unbilledTickets(afterId: UUID, invoiceId: UUID!, projectId: UUID!): [UnbilledTicket!]!
  unbilledTotal(invoiceId: UUID!, projectId: UUID!): UnbilledTotal!

  """
  Null while the photo check is incomplete. Repeat the query to continue it.
  """
  unfinished(projectId: UUID!): [Unfinished!]
}

type QuietPhone {
  deviceId: String!
  memberId: UUID!
  syncedAt: Instant!
  unsent: Int!
}

type Rate {
  bands: [RateBand!]!
  contractor: String
  debrisTypeId: UUID
  id: UUID!
  kind: Kind!
  perStump: Boolean!
  version: Int!
}

type RateBand {
  cents: Int!

  """
  Its upper bound, included: tenths of a mile, or inches. Null for no limit.
  """
  upTo: Int
}

type ReviewQueue {
  causes: [Cause!]!

  """Items that nobody has dealt with."""
  setAside: Int!
}

enum Role {
  admin
  auditor
  certifier
  disposalMonitor
  loadMonitor
}

"""A field is null if computing it would read more than 25,000 tickets."""
type SearchTotals {
  payable: [KindTotal!]

  """Payable or not."""
  ticketCount: Int
}

type SetAsideItem {
  dealtWithAt: Instant
  dealtWithBy: String
  details: [String!]!
  deviceCode: String!
  digest: String!

  """If false, `reason` is a validation error."""
  isReadable: Boolean!
  note: String
  reason: String!
  receivedAt: Instant!

  """Its JSON, up to 20,000 characters."""
  sent: String!
  sentBy: String!
  title: String!
}

"""Payable tickets of one kind. Quantities are in hundredths of its unit."""
type Share {
  """An id, or a contractor’s name."""
  key: String
  kind: Kind!
  quantity: Float!
  quantityToday: Float!
  tickets: Int!
  ticketsToday: Int!
}

type SignedIn {
  deviceId: String!
  deviceSecret: String!
  me: Me!
  serverTime: Instant!
  token: String!
}

type SiteBalance {
  burnedCy: Float!
  groundCy: Float!
  inCy: Float!
  inTons: Float!
  outCy: Float!
  outTons: Float!
  siteId: UUID!
}

type Subscription {
  """A prompt to read from your cursor. It ends when your access does."""
  onTicketChanged(projectId: UUID!): TicketChange!
}

"""Either half of a trip is null until it has arrived."""
type Ticket {
  address: String!
  closeAt: Instant
  closeBy: UUID
  closeLat: Float
  closeLng: Float
  debrisTypeId: UUID
  deviceId: String!
  disposalSiteId: UUID
  findings: [String!]!
  held: Boolean!
  id: UUID!
  kind: Kind!
  loadAccuracyM: Float
  loadAt: Instant
  loadBy: UUID
  loadLat: Float
  loadLng: Float
  loadSiteId: UUID
  notes: String!
  outOfBoundaryClose: Boolean!
  outOfBoundaryLoad: Boolean!

  """Whether it counts in totals."""
  payable: Boolean!
  percentFull: Int
  photoKey: String
  printCount: Int!
  projectId: UUID!

  """In the kind’s unit."""
  quantity: Float
  quantityCy: Float
  status: TicketStatus!
  ticketNo: String!
  truckId: UUID
  version: Int!
  voidReason: String
}

type TicketChange {
  projectId: UUID!

  """
  Up to 100 of the tickets that changed. Empty if only trucks or set-up did.
  """
  ticketIds: [UUID!]!
}

type TicketChangedSinceApproval {
  approvedCents: Float!

  """Null for no rate."""
  differenceCents: Float
  notes: [String!]!
  row: Int!
  ticketId: UUID!
  ticketNo: String!
}

"""A whole ticket, as JSON."""
scalar TicketData

type TicketPage {
  cursor: String!
  hasMore: Boolean!
  items: [Ticket!]!
}

type TicketRecord {
  """Its timeline, oldest first."""
  facts: [FactData!]!
  ticket: TicketData!
}

enum TicketStatus {
  closed
  open
  void
}

type TowerCalls {
  average: Float!
  calls: Int!
  monitorId: UUID!

  """What other monitors call on like loads."""
  others: Float!
}

"""A truck under its current certification."""
type Truck {
  bodyType: String!
  capacityCy: Int!
  certifiedAt: Instant!
  certifiedBy: UUID!
  contractor: String!
  deductionCy: Float!
  driverName: String!
  expiresAt: Instant!
  handLoaded: Boolean!
  heightFt: Float!
  id: UUID!
  lengthFt: Float!
  noTailgate: Boolean!
  photoKeys: [String!]!
  plate: String!
  projectId: UUID!
  status: TruckStatus!
  tagUid: String
  truckNumber: String!
  version: Int!
  widthFt: Float!
}

type TruckPage {
  cursor: String!
  hasMore: Boolean!
  items: [Truck!]!
}

enum TruckStatus {
  certified
  expired
  revoked
}

"""A UUID in lower case."""
scalar UUID

type UnbilledTicket {
  at: Instant!

  """Null for no rate."""
  price: Price
  ticketId: UUID!
  ticketNo: String!
  truckNumber: String
}

type UnbilledTotal {
  amountCents: Float!
  tickets: Int!
  unpriced: Int!
}

type Unfinished {
  count: Int!
  examples: [String!]!
  kind: UnfinishedKind!
}

enum UnfinishedKind {
  changedInvoices
  flagged
  held
  invoices
  open
  photos
  quietPhones
  setAside
  unsentPhones
}

"""Give either `close` or `voidReason`."""
input UpdateTicketInput {
  at: Instant!
  close: CloseInput
  id: UUID!
  projectId: UUID!

  """New for each change; the same on a retry."""
  requestId: UUID!
  version: Int!
  voidReason: String
}

enum Verdict {
  credit
  differs
  earlier
  flagged
  held
  match
  noRate
  open
  otherContractor
  repeat
  unknown
  void
}

type VerdictGroup {
  approvedCents: Float!
  billedCents: Float!

  """The first 50."""
  lines: [InvoiceLine!]!
  rows: Int!
  verdict: Verdict!
}
