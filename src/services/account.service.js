import { api } from './api';
import { postTo } from './calls';

export const {
  useGetAccountQuery,
  useEditAccountMutation,
  useChangeEmailMutation,
  useChangePasswordMutation,
  useSignOutOthersMutation,
  useLazyGetAccountDeletionQuery,
  useDeleteAccountMutation,
  useForgotPasswordMutation,
  useResetPasswordMutation,
  useGetAdminsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query({ query: () => '/account', providesTags: ['me'] }),
    editAccount: build.mutation({
      query: data => ({ url: '/account', method: 'PATCH', data }),
      invalidatesTags: ['me', 'members'],
    }),
    changeEmail: build.mutation({
      query: postTo('/account/email'),
      invalidatesTags: ['me', 'members'],
    }),
    changePassword: build.mutation({ query: postTo('/account/password') }),
    signOutOthers: build.mutation({ query: postTo('/account/sign-out-others') }),
    getAccountDeletion: build.query({ query: () => '/account/deletion' }),
    deleteAccount: build.mutation({ query: postTo('/account/deletion') }),
    forgotPassword: build.mutation({ query: postTo('/auth/forgot-password') }),
    resetPassword: build.mutation({ query: postTo('/auth/reset-password') }),
    getAdmins: build.query({ query: () => '/admins', providesTags: ['members'] }),
  }),
});
