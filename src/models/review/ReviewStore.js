import { types } from 'mobx-state-tree';

export const ReviewStore = types.model('ReviewStore', {});
