import { moveSavings } from '../services/savingsService';
import { useAppSelector } from '../store';
import { useAction } from './useAction';
import { useRead } from './useRead';

export const useProductRates = () => useRead('getProductRates', {});

export const useMoveSavings = () => useAction(moveSavings, ['account']);

export const useUnansweredMove = () => useAppSelector(state => state.savings.unanswered);
