import { api } from './api';
import { postTo } from './calls';
import { pagedQuery } from './paging';

export const { useGetNoticesInfiniteQuery, useGetUnreadCountQuery, useReadNoticesMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      getNotices: build.infiniteQuery({ ...pagedQuery('/notices'), providesTags: ['notices'] }),
      getUnreadCount: build.query({ query: () => '/notices/unread', providesTags: ['notices'] }),
      readNotices: build.mutation({ query: postTo('/notices/read'), invalidatesTags: ['notices'] }),
    }),
  });
