import { graphql } from '@debris/client/api/graphql';
import type { ResultOf } from 'gql.tada';

export const CheckCode = graphql(`
  mutation CheckCode($code: String!) {
    checkCode(code: $code) {
      purpose
      projectId
      projectName
      email
      displayName
      role
      hasAccount
    }
  }
`);

/** A code that the server has recognised. */
export type Offer = ResultOf<typeof CheckCode>['checkCode'] & { code: string };
