import type { Lettering } from './lettering';

export interface StickerDefinition {
  emoji: string;
  /** Describes the artwork. The file name and the accessibility label derive from it. */
  name: string;
  lettering?: Lettering;
}

export interface PackDefinition {
  title: string;
  description: string;
  /** Absent for a free pack. */
  priceLabel?: string;
  isFeatured?: boolean;
  stickers: StickerDefinition[];
}

export const PACKS: PackDefinition[] = [
  {
    title: 'Party Time',
    description: 'Birthdays, big news and every excuse for cake.',
    priceLabel: '$1.99',
    isFeatured: true,
    stickers: [
      { emoji: '🥳', name: 'Partying face' },
      { emoji: '🎉', name: 'Party popper', lettering: { text: 'Congrats!', color: 'purple' } },
      { emoji: '🎂', name: 'Birthday cake', lettering: { text: 'Happy birthday!', color: 'pink' } },
      { emoji: '🎈', name: 'Balloon' },
      { emoji: '🥂', name: 'Clinking glasses', lettering: { text: 'Cheers!', color: 'orange' } },
      { emoji: '🎁', name: 'Wrapped gift', lettering: { text: 'For you', color: 'red' } },
      { emoji: '🪩', name: 'Mirror ball' },
      { emoji: '💃', name: 'Dancer', lettering: { text: "Let's dance", color: 'purple' } },
      { emoji: '🍾', name: 'Bottle with popping cork' },
      { emoji: '🤩', name: 'Starstruck face', lettering: { text: 'Woohoo!', color: 'blue' } },
      { emoji: '🎊', name: 'Confetti ball' },
      { emoji: '🏆', name: 'Trophy', lettering: { text: 'You did it!', color: 'blue' } },
      { emoji: '🎤', name: 'Microphone' },
      { emoji: '👑', name: 'Crown' },
      { emoji: '🧁', name: 'Cupcake', lettering: { text: 'Make a wish', color: 'pink' } },
      { emoji: '🪅', name: 'Pinata' },
    ],
  },
  {
    title: 'Good Company',
    description: 'Furry and feathered friends who always know what to say.',
    stickers: [
      { emoji: '🐶', name: 'Dog' },
      { emoji: '😺', name: 'Grinning cat', lettering: { text: 'Hey you!', color: 'pink' } },
      { emoji: '🦊', name: 'Fox' },
      { emoji: '🐼', name: 'Panda', lettering: { text: 'Miss you', color: 'purple' } },
      { emoji: '🐨', name: 'Koala' },
      { emoji: '🐻', name: 'Bear', lettering: { text: 'Big hug', color: 'red' } },
      { emoji: '🐰', name: 'Rabbit' },
      { emoji: '🦥', name: 'Sloth', lettering: { text: '5 more minutes', color: 'green' } },
      { emoji: '🐧', name: 'Penguin' },
      {
        emoji: '🙈',
        name: 'Monkey covering its eyes',
        lettering: { text: 'Oops!', color: 'blue' },
      },
      { emoji: '🦉', name: 'Owl', lettering: { text: 'Still up?', color: 'purple' } },
      { emoji: '🐸', name: 'Frog' },
      { emoji: '🦁', name: 'Lion', lettering: { text: 'Proud of you', color: 'red' } },
      { emoji: '🐥', name: 'Chick' },
      { emoji: '🐢', name: 'Turtle', lettering: { text: 'Bit late!', color: 'orange' } },
      { emoji: '🦄', name: 'Unicorn' },
    ],
  },
  {
    title: 'Snack Break',
    description: 'For lunch plans, coffee runs and midnight cravings.',
    stickers: [
      { emoji: '🥐', name: 'Croissant' },
      { emoji: '🍕', name: 'Pizza', lettering: { text: 'Pizza night?', color: 'red' } },
      { emoji: '🍩', name: 'Doughnut' },
      { emoji: '🍜', name: 'Noodle bowl', lettering: { text: 'Lunch?', color: 'orange' } },
      { emoji: '🍓', name: 'Strawberry' },
      { emoji: '☕', name: 'Hot drink', lettering: { text: 'Coffee?', color: 'orange' } },
      { emoji: '🥑', name: 'Avocado' },
      { emoji: '🌮', name: 'Taco', lettering: { text: 'So hungry', color: 'green' } },
      { emoji: '🍔', name: 'Burger' },
      { emoji: '🍦', name: 'Ice cream', lettering: { text: 'My treat', color: 'pink' } },
      { emoji: '🍣', name: 'Sushi' },
      { emoji: '🍿', name: 'Popcorn', lettering: { text: 'Go on…', color: 'blue' } },
      { emoji: '🍉', name: 'Watermelon' },
      { emoji: '😋', name: 'Face savouring food', lettering: { text: 'Yum!', color: 'pink' } },
      { emoji: '🧋', name: 'Bubble tea' },
      { emoji: '🥘', name: 'Pan of food', lettering: { text: "Dinner's ready", color: 'red' } },
    ],
  },
  {
    title: 'Far Out',
    description: 'Rockets, planets and visitors from a long way off.',
    priceLabel: '$0.99',
    stickers: [
      { emoji: '🚀', name: 'Rocket' },
      { emoji: '🪐', name: 'Ringed planet', lettering: { text: 'Far out!', color: 'purple' } },
      { emoji: '👾', name: 'Alien monster' },
      { emoji: '🌟', name: 'Glowing star', lettering: { text: 'Superstar', color: 'blue' } },
      { emoji: '🛸', name: 'Flying saucer' },
      { emoji: '👽', name: 'Alien', lettering: { text: 'Greetings', color: 'green' } },
      { emoji: '🧑‍🚀', name: 'Astronaut' },
      { emoji: '🌛', name: 'Crescent moon', lettering: { text: 'Sweet dreams', color: 'purple' } },
      { emoji: '☄️', name: 'Comet', lettering: { text: 'Incoming!', color: 'red' } },
      { emoji: '🤖', name: 'Robot', lettering: { text: 'Beep boop', color: 'blue' } },
      { emoji: '🔭', name: 'Telescope' },
      { emoji: '🌍', name: 'Earth', lettering: { text: 'Small world', color: 'orange' } },
      { emoji: '🛰️', name: 'Satellite' },
      { emoji: '🤯', name: 'Exploding head', lettering: { text: 'Mind blown', color: 'pink' } },
      { emoji: '🌞', name: 'Sun with a face' },
      { emoji: '📡', name: 'Satellite dish', lettering: { text: 'Do you copy?', color: 'blue' } },
    ],
  },
  {
    title: 'Outdoors',
    description: 'Trails, tents and fresh air, whatever the forecast.',
    priceLabel: '$0.99',
    stickers: [
      { emoji: '🏕️', name: 'Campsite' },
      { emoji: '🥾', name: 'Hiking boot', lettering: { text: "Let's go!", color: 'green' } },
      { emoji: '🧭', name: 'Compass' },
      { emoji: '🌲', name: 'Evergreen tree', lettering: { text: 'Fresh air', color: 'orange' } },
      { emoji: '🚵', name: 'Mountain biker' },
      { emoji: '🏔️', name: 'Snowy mountain', lettering: { text: 'Made it!', color: 'blue' } },
      { emoji: '🔥', name: 'Flame' },
      { emoji: '🎒', name: 'Backpack', lettering: { text: 'All packed', color: 'blue' } },
      { emoji: '🛶', name: 'Canoe' },
      { emoji: '🗺️', name: 'Map', lettering: { text: 'A bit lost', color: 'red' } },
      { emoji: '🍄', name: 'Mushroom' },
      { emoji: '🎣', name: 'Fishing rod', lettering: { text: 'Gone fishing', color: 'green' } },
      { emoji: '🌈', name: 'Rainbow' },
      { emoji: '🌧️', name: 'Rain cloud', lettering: { text: 'Rain check?', color: 'blue' } },
      { emoji: '🦌', name: 'Deer' },
      {
        emoji: '🌄',
        name: 'Sunrise over mountains',
        lettering: { text: 'What a view!', color: 'purple' },
      },
    ],
  },
  {
    title: 'Quick Replies',
    description: 'The things you say every day, in one tap.',
    stickers: [
      { emoji: '👋', name: 'Waving hand', lettering: { text: 'Hi!', color: 'blue' } },
      { emoji: '🙏', name: 'Folded hands', lettering: { text: 'Thanks!', color: 'pink' } },
      { emoji: '👍', name: 'Thumbs up', lettering: { text: 'OK!', color: 'green' } },
      { emoji: '🛵', name: 'Scooter', lettering: { text: 'On my way', color: 'blue' } },
      {
        emoji: '🥰',
        name: 'Smiling face with hearts',
        lettering: { text: 'Love you', color: 'red' },
      },
      { emoji: '😂', name: 'Face with tears of joy', lettering: { text: 'LOL', color: 'purple' } },
      { emoji: '☀️', name: 'Sun', lettering: { text: 'Good morning', color: 'blue' } },
      { emoji: '😴', name: 'Sleeping face', lettering: { text: 'Good night', color: 'purple' } },
      { emoji: '🥺', name: 'Pleading face', lettering: { text: 'Sorry!', color: 'blue' } },
      { emoji: '🙌', name: 'Raised hands', lettering: { text: 'Yes!', color: 'green' } },
      { emoji: '🙅', name: 'Person gesturing no', lettering: { text: 'Nope', color: 'red' } },
      { emoji: '🤔', name: 'Thinking face', lettering: { text: 'Hmm…', color: 'purple' } },
      { emoji: '😱', name: 'Screaming face', lettering: { text: 'No way!', color: 'pink' } },
      { emoji: '📞', name: 'Telephone', lettering: { text: 'Call me', color: 'green' } },
      { emoji: '🍀', name: 'Clover', lettering: { text: 'Good luck', color: 'orange' } },
      { emoji: '🏡', name: 'House', lettering: { text: 'Home safe', color: 'blue' } },
    ],
  },
];
