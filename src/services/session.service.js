import { api } from './api';
import { postTo } from './calls';

export const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query({ query: () => '/me', providesTags: ['me'] }),
    signUp: build.mutation({ query: postTo('/auth/sign-up') }),
    signIn: build.mutation({ query: postTo('/auth/sign-in') }),
  }),
});

export const { useGetMeQuery, useSignUpMutation, useSignInMutation } = sessionApi;
