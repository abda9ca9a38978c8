import { z } from 'zod';

import {
  approveBodySchema,
  declineBodySchema,
  idParamsSchema,
  idSchema,
  offerBodySchema,
  partSchema,
  swapChoicesSchema,
  tradeListSchema,
  tradePartnersSchema,
  tradeSchema,
} from '@rigseat/domain';

import { departmentRoute, type Route } from '../../http/route';
import { backOut } from './backOut';
import { cancelOffer } from './cancelOffer';
import { approve, decline } from './decide';
import { findPartners, findSwapChoices } from './findPartners';
import { offerSpot } from './offerSpot';
import { pickUp } from './pickUp';
import { readApprovals, readGiveaways, readMyTrades, readTrade } from './readTrades';
import { turnDown } from './turnDown';

export const tradeRoutes: Route[] = [
  departmentRoute({
    method: 'post',
    path: '/trades',
    access: 'member',
    summary: 'Offers a spot, or some of its hours: to anyone, to one person, or as a swap',
    body: offerBodySchema,
    answer: tradeSchema,
    handle: ({ tx, caller, body }) => offerSpot(tx, caller, body),
  }),
  departmentRoute({
    method: 'get',
    path: '/trades/:id',
    access: 'member',
    summary: 'Reads a trade and its history',
    params: idParamsSchema,
    answer: tradeSchema,
    handle: ({ tx, caller, params }) => readTrade(tx, caller, params.id),
  }),
  departmentRoute({
    method: 'post',
    path: '/trades/:id/pick-up',
    access: 'member',
    summary: 'Picks up an offer, or accepts a swap',
    params: idParamsSchema,
    answer: tradeSchema,
    handle: ({ tx, caller, params }) => pickUp(tx, caller, params.id),
  }),
  departmentRoute({
    method: 'post',
    path: '/trades/:id/cancel',
    access: 'member',
    summary: "Cancels the caller's own offer",
    params: idParamsSchema,
    answer: tradeSchema,
    handle: ({ tx, caller, params }) => cancelOffer(tx, caller, params.id),
  }),
  departmentRoute({
    method: 'post',
    path: '/trades/:id/turn-down',
    access: 'member',
    summary: 'Turns down an offer that was made to the caller alone',
    params: idParamsSchema,
    answer: tradeSchema,
    handle: ({ tx, caller, params }) => turnDown(tx, caller, params.id),
  }),
  departmentRoute({
    method: 'post',
    path: '/trades/:id/back-out',
    access: 'member',
    summary: "Takes back the caller's pick-up while it is pending",
    params: idParamsSchema,
    answer: tradeSchema,
    handle: ({ tx, caller, params }) => backOut(tx, caller, params.id),
  }),
  departmentRoute({
    method: 'post',
    path: '/trades/:id/approve',
    access: 'officer',
    summary: 'Approves a pending trade',
    params: idParamsSchema,
    body: approveBodySchema,
    answer: tradeSchema,
    handle: ({ tx, caller, params, body }) => approve(tx, caller, params.id, body),
  }),
  departmentRoute({
    method: 'post',
    path: '/trades/:id/decline',
    access: 'officer',
    summary: 'Declines a pending trade, which is then on offer again',
    params: idParamsSchema,
    body: declineBodySchema,
    answer: tradeSchema,
    handle: ({ tx, caller, params, body }) => decline(tx, caller, params.id, body),
  }),
  departmentRoute({
    method: 'get',
    path: '/giveaways',
    access: 'member',
    summary: "Lists other members' offers",
    answer: tradeListSchema,
    handle: async ({ tx, caller }) => ({ trades: await readGiveaways(tx, caller) }),
  }),
  departmentRoute({
    method: 'get',
    path: '/approvals',
    access: 'officer',
    summary: 'Lists the trades that wait for a decision',
    answer: tradeListSchema,
    handle: async ({ tx, caller }) => ({ trades: await readApprovals(tx, caller) }),
  }),
  departmentRoute({
    method: 'get',
    path: '/me/trades',
    access: 'member',
    summary: "Lists the caller's live trades, and those that ended in the last 60 days",
    answer: tradeListSchema,
    handle: async ({ tx, caller }) => ({ trades: await readMyTrades(tx, caller) }),
  }),
  departmentRoute({
    method: 'get',
    path: '/spots/:id/partners',
    access: 'member',
    summary: "Lists who could take the caller's spot",
    params: idParamsSchema,
    query: partSchema,
    answer: tradePartnersSchema,
    handle: ({ tx, caller, params, query }) => findPartners(tx, caller, params.id, query),
  }),
  departmentRoute({
    method: 'get',
    path: '/spots/:spotId/partners/:partnerId',
    access: 'member',
    summary: "Lists a partner's spots that could be swapped for the caller's",
    params: z.object({ spotId: idSchema, partnerId: idSchema }),
    query: partSchema,
    answer: swapChoicesSchema,
    handle: ({ tx, caller, params, query }) =>
      findSwapChoices(tx, caller, { ...params, part: query }),
  }),
];
