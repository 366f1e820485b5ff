import { defineCallable, defineTrigger } from '../../runtime/defineEndpoint.js';
import * as leaderboards from './leaderboards.js';
import * as reviewQuestions from './reviewQuestions.js';

export const getReviewQuestions = defineCallable(reviewQuestions.getReviewQuestions);
export const propagateLeaderboardName = defineTrigger('users/{userId}', leaderboards.propagateLeaderboardName);
