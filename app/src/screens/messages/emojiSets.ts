export const QUICK_EMOJI = ['👍', '❤️', '😂', '🎉', '👀'];

export const PICKER_EMOJI = [
  '👍 👎 👏 🙌 🙏 👋 🤝 💪 👌 ✌️ 🤞 👀',
  '😀 😂 😅 😊 😍 🥳 😎 😉 🤔 😮 😬 🙃',
  '😢 😭 😡 🤯 😴 🤷 ❤️ 💙 💚 💔 🔥 ✨',
  '🎉 🚀 💯 ⭐ 🏆 🎯 💡 📌 📝 🐛 🤖 ☕',
  '✅ ❌ ⚠️ ❓ ❗ ➕ ⏳ 🔴 🟡 🟢 🔒 🍕',
].flatMap((row) => row.split(' '));
