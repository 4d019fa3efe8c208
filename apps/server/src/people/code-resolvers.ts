import { CODE_PURPOSES } from '@debris/core/people/access-code';
import { requireCaller, requireMember } from '../accounts/access';
import { DeviceInput, SignedInType } from '../accounts/resolvers';
import { builder, RoleType } from '../graphql/builder';
import { ADD_OUTCOMES, addMembers, type Added } from './add-members';
import type { IssuedCode } from './codes';
import { joinAs, readCode, redeem, type Offer } from './redeem';
import { replaceCode } from './replace-code';

const Purpose = builder.enumType('CodePurpose', { values: CODE_PURPOSES });
const Outcome = builder.enumType('AddOutcome', { values: ADD_OUTCOMES });

const IssuedCodeType = builder.objectRef<IssuedCode>('IssuedCode').implement({
  description: 'The server keeps only a hash, so it cannot show a code again.',
  fields: (t) => ({
    purpose: t.expose('purpose', { type: Purpose }),
    code: t.exposeString('code'),
    expiresAt: t.expose('expiresAt', { type: 'Instant' }),
  }),
});

const AddedType = builder.objectRef<Added>('AddedMember').implement({
  fields: (t) => ({
    memberId: t.expose('memberId', { type: 'UUID' }),
    outcome: t.expose('outcome', { type: Outcome }),
    invitation: t.expose('invitation', { type: IssuedCodeType, nullable: true }),
  }),
});

const OfferType = builder.objectRef<Offer>('CodeOffer').implement({
  fields: (t) => ({
    purpose: t.expose('purpose', { type: Purpose }),
    projectId: t.expose('projectId', { type: 'UUID' }),
    projectName: t.exposeString('projectName'),
    email: t.exposeString('email'),
    displayName: t.exposeString('displayName'),
    role: t.expose('role', { type: RoleType }),
    hasAccount: t.exposeBoolean('hasAccount'),
  }),
});

const MemberInput = builder.inputType('MemberInput', {
  fields: (t) => ({
    email: t.string(),
    displayName: t.string(),
    role: t.field({ type: RoleType }),
  }),
});

builder.mutationFields((t) => ({
  addMembers: t.field({
    description:
      'Adds all or none, and answers in order. A repeat changes no member and ends no code.',
    type: [AddedType],
    args: { projectId: t.arg({ type: 'UUID' }), members: t.arg({ type: [MemberInput] }) },
    resolve: (_root, { projectId, members }, { services, caller }) =>
      addMembers(services, requireMember(caller, projectId, 'manage'), members),
  }),
  issueCode: t.field({
    description: 'Ends the member’s earlier codes.',
    type: IssuedCodeType,
    args: {
      projectId: t.arg({ type: 'UUID' }),
      memberId: t.arg({ type: 'UUID' }),
      purpose: t.arg({ type: Purpose }),
    },
    resolve: (_root, { projectId, memberId, purpose }, { services, caller }) =>
      replaceCode(services, requireMember(caller, projectId, 'manage'), memberId, purpose),
  }),
  checkCode: t.field({
    description: 'What a code is for. A mutation, so that the code is never sent in a URL.',
    type: OfferType,
    args: { code: t.arg.string() },
    resolve: (_root, { code }, { services, address }) => readCode(services, code, address),
  }),
  redeemCode: t.field({
    description:
      'Sets the password and signs in. An invitation to an account that exists takes its present password.',
    type: SignedInType,
    args: { code: t.arg.string(), password: t.arg.string(), device: t.arg({ type: DeviceInput }) },
    resolve: (_root, attempt, { services, address }) => redeem(services, { ...attempt, address }),
  }),
  joinProject: t.boolean({
    description: 'Redeems an invitation to the caller’s own address.',
    args: { code: t.arg.string() },
    async resolve(_root, { code }, { services, caller, address }) {
      const account = requireCaller(caller);
      await joinAs(services, await readCode(services, code, address), account);
      return true;
    },
  }),
}));
