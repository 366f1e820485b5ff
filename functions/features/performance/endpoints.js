import { defineCallable, defineUpdateTrigger } from '../../runtime/defineEndpoint.js';
import * as leaderboards from './leaderboards.js';
import * as reviewQuestions from './reviewQuestions.js';

export const getReviewQuestions = defineCallable(reviewQuestions.getReviewQuestions);
export const propagateLeaderboardName = defineUpdateTrigger('users/{userId}', leaderboards.propagateLeaderboardName);
