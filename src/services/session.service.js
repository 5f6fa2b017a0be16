import { api } from './api';

export const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query({ query: () => '/me', providesTags: ['me'] }),
    signUp: build.mutation({ query: data => ({ url: '/auth/sign-up', method: 'POST', data }) }),
    signIn: build.mutation({ query: data => ({ url: '/auth/sign-in', method: 'POST', data }) }),
  }),
});

export const { useGetMeQuery, useSignUpMutation, useSignInMutation } = sessionApi;
