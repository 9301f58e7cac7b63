import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountDataCleared } from '@/store/sessionSlice';
import type { ShelfItem } from '@/types/api';

type ShelfState = {
  /** The account's items by case id, as the server last sent them, without queued writes. */
  items: Record<string, ShelfItem>;
  /** Tells an empty shelf from one that this device has not fetched yet. */
  isFetched: boolean;
};

const initialState: ShelfState = { items: {}, isFetched: false };

export const shelfSlice = createSlice({
  name: 'shelf',
  initialState,
  reducers: {
    shelfFetched: (_, { payload }: PayloadAction<ShelfItem[]>) => ({
      items: Object.fromEntries(payload.map((item) => [item.caseId, item])),
      isFetched: true,
    }),
    shelfItemStored: (state, { payload }: PayloadAction<ShelfItem>) => {
      state.items[payload.caseId] = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(accountDataCleared, () => initialState),
});

export const { shelfFetched, shelfItemStored } = shelfSlice.actions;
