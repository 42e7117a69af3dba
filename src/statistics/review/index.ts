export * from './goalTiming'
export * from './scoreCheck'
export * from './splitSuggestions'
