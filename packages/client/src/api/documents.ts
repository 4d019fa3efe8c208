import { graphql } from './graphql';

const MeFields = graphql(`
  fragment MeFields on Me {
    userId
    email
    isServerAdmin
    memberships {
      memberId
      role
      project {
        id
        name
        eventName
        shortCode
        status
      }
    }
  }
`);

export const SignedInFields = graphql(
  `
    fragment SignedInFields on SignedIn {
      token
      deviceId
      deviceSecret
      serverTime
      me {
        ...MeFields
      }
    }
  `,
  [MeFields],
);

export const SignIn = graphql(
  `
    mutation SignIn($email: String!, $password: String!, $device: DeviceInput!) {
      signIn(email: $email, password: $password, device: $device) {
        ...SignedInFields
      }
    }
  `,
  [SignedInFields],
);

export const RenewDevice = graphql(
  `
    mutation RenewDevice {
      renewDevice {
        ...SignedInFields
      }
    }
  `,
  [SignedInFields],
);

export const SignOut = graphql(`
  mutation SignOut {
    signOut
  }
`);

export const ReadMe = graphql(
  `
    query Me {
      me {
        ...MeFields
      }
    }
  `,
  [MeFields],
);

export const CreateProject = graphql(`
  mutation CreateProject($id: UUID!, $shortCode: String!, $values: JSON!) {
    createProject(id: $id, shortCode: $shortCode, values: $values) {
      id
    }
  }
`);

export const Push = graphql(`
  mutation Push($projectId: UUID!, $items: [JSON!]!) {
    push(projectId: $projectId, items: $items) {
      results {
        outcome
        message
      }
      epoch
      serverTime
      deviceIsCloned
    }
  }
`);

export const Pull = graphql(`
  query Pull($projectId: UUID!, $cursor: String, $unsent: Int, $limit: Int) {
    pull(projectId: $projectId, updatedAfter: $cursor, unsent: $unsent, limit: $limit) {
      changes
      cursor
      hasMore
      reset
      epoch
      serverTime
      token
    }
  }
`);

export const OnTicketChanged = graphql(`
  subscription OnTicketChanged($projectId: UUID!) {
    onTicketChanged(projectId: $projectId) {
      projectId
    }
  }
`);

export const MissingPhotos = graphql(`
  query MissingPhotos($projectId: UUID!, $photoIds: [UUID!]!) {
    missingPhotos(projectId: $projectId, photoIds: $photoIds)
  }
`);

export const ReadTicketRecord = graphql(`
  query TicketRecord($projectId: UUID!, $ticketId: UUID!) {
    ticketRecord(projectId: $projectId, ticketId: $ticketId) {
      ticket
      facts
    }
  }
`);
