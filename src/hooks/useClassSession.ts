import { useStore } from 'zustand';
import { useServices } from '@/context/appContext';
import type { ClassSession, RecentClass } from '@/services/models';
import { selectSession, type ConnectionState, type SessionState } from '@/services/session/sessionStore';

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useServices().session.store, selectValue);
}

export function useClassSession(): ClassSession | null {
  return useSessionState(selectSession);
}

export function useConnectionState(): ConnectionState {
  return useSessionState(({ connectionState }) => connectionState);
}

export function useRecentClasses(): RecentClass[] {
  return useStore(useServices().recentClasses.store).classes;
}
