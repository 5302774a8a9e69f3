import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from '../types/navigation';

type Stack = NativeStackNavigationProp<Routes>;

export const useStack = (): Stack => useNavigation<Stack>();
