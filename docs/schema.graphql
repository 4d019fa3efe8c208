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

"""
Without the id and secret of an earlier sign-in, a new device is issued.
"""
input DeviceInput {
  id: String
  name: String!
  secret: String
}

"""A fact with its receipt, as JSON."""
scalar FactData

"""Milliseconds since 1970, UTC."""
scalar Instant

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

type Me {
  email: String!
  isServerAdmin: Boolean!
  memberships: [Membership!]!
  userId: UUID!
}

type Membership {
  memberId: UUID!
  project: Project!
  role: Role!
}

type Mutation {
  """For server admins. The project starts with the usual debris types."""
  createProject(id: UUID!, shortCode: String!, values: JSON!): Project!

  """Opens a load ticket. A load that breaks a rule is kept, with findings."""
  createTicket(input: CreateTicketInput!): Ticket!

  """
  Adds or updates all of these sites, matched by kind and name, or none. Gives how many changed.
  """
  importSites(projectId: UUID!, sites: [JSON!]!): Int!

  """
  Takes a phone’s queue of facts and edits. Repeating an item is a success.
  """
  push(items: [JSON!]!, projectId: UUID!): PushResult!

  """
  Gives a phone that turned out to be a copy of another an identity of its own.
  """
  renewDevice: SignedIn!
  signIn(device: DeviceInput!, email: String!, password: String!): SignedIn!
  signOut: Boolean!

  """
  Closes or voids a ticket. On a stale `version` a void is refused with CONFLICT; a close is kept, and the earliest close counts.
  """
  updateTicket(input: UpdateTicketInput!): Ticket!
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

  """
  What changed after a cursor. Without one: set-up, trucks, open and recent tickets.
  """
  pull(
    projectId: UUID!

    """How many items wait on the phone."""
    unsent: Int
    updatedAfter: String
  ): PullResult!
  ticketRecord(projectId: UUID!, ticketId: UUID!): TicketRecord!
}

enum Role {
  admin
  auditor
  certifier
  disposalMonitor
  loadMonitor
}

type SignedIn {
  deviceId: String!
  deviceSecret: String!
  me: Me!
  serverTime: Instant!
  token: String!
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
