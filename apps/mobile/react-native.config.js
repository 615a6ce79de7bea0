// It is used only for "Alarms & reminders", which iOS does not have.
module.exports = { dependencies: { 'react-native-permissions': { platforms: { ios: null } } } };
