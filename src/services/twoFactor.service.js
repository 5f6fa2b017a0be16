import { api } from './api';
import { postTo } from './calls';

export const {
  useSendSecondFactorMutation,
  useMailSignInCodeMutation,
  useGetTwoFactorQuery,
  useBeginTwoFactorMutation,
  useConfirmTwoFactorMutation,
  useRenewBackupCodesMutation,
  useTurnOffTwoFactorMutation,
  useGetMemberTwoFactorQuery,
  useTurnOffMemberTwoFactorMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    sendSecondFactor: build.mutation({ query: postTo('/auth/2fa') }),
    mailSignInCode: build.mutation({ query: postTo('/auth/2fa/email') }),
    getTwoFactor: build.query({ query: () => '/two-factor', providesTags: ['me'] }),
    beginTwoFactor: build.mutation({ query: postTo('/two-factor') }),
    confirmTwoFactor: build.mutation({
      query: postTo('/two-factor/confirm'),
      invalidatesTags: ['me'],
    }),
    renewBackupCodes: build.mutation({
      query: postTo('/two-factor/backup-codes'),
      invalidatesTags: ['me'],
    }),
    turnOffTwoFactor: build.mutation({
      query: postTo('/two-factor/turn-off'),
      invalidatesTags: ['me'],
    }),
    getMemberTwoFactor: build.query({
      query: id => `/members/${id}/two-factor`,
      providesTags: ['members'],
    }),
    turnOffMemberTwoFactor: build.mutation({
      query: id => ({ url: `/members/${id}/two-factor`, method: 'DELETE' }),
      invalidatesTags: ['members'],
    }),
  }),
});
