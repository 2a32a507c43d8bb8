export const PROFILE_QUERY_KEY = ['profile'];
