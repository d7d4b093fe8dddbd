import type { signs as spanish } from '../es/signs';

export const signs: typeof spanish = {
  strangulation: {
    label: 'Strangulation or suffocation',
    meaning: 'It puts your life in danger, even if it leaves no marks.',
  },
  weapon: {
    label: 'Threats or attacks with weapons',
    meaning: 'With a weapon nearby, an assault can be deadly.',
  },
  weapon_or_chemical: {
    label: 'Weapons or chemicals',
    meaning: 'They can cause very serious harm. The threat alone counts.',
  },
  death_threat: {
    label: 'Threats against you or your loved ones',
    meaning: 'They signal danger, even if that person later takes them back.',
  },
  serious_threat: {
    label: 'Serious threats',
    meaning: 'They are reason enough to ask for protection.',
  },
  self_harm: {
    label: 'Thoughts of hurting yourself',
    meaning: 'They speak of great pain. You deserve support today.',
  },
  sexual_violence: {
    label: 'Sexual acts without your consent',
    meaning: 'Nobody may force you, not even a partner or a relative.',
  },
  sexual_assault: {
    label: 'Possible sexual assault',
    meaning: 'An attempt counts too. You do not need to remember everything to ask for help.',
  },
  fear_for_life: {
    label: 'Fear for your life',
    meaning: 'You know that person. Your fear is an important warning.',
  },
  physical_violence: {
    label: 'Being hit or locked in',
    meaning: 'It can happen again and be worse, even after an apology.',
  },
  physical_attack: {
    label: 'Being attacked or held',
    meaning: 'It is serious, even if you got away.',
  },
  separation: {
    label: 'Threats or pursuit when you leave',
    meaning: 'Their refusal to accept your decision raises the danger.',
  },
  partner_pursuit: {
    label: 'Pursuit by a partner or ex-partner',
    meaning: 'It is control, and it can come before a serious assault.',
  },
  stalking: {
    label: 'Stalking',
    meaning: 'Someone knows your routine and watches you again and again.',
  },
  escalation: {
    label: 'The abuse is getting worse',
    meaning: 'The danger can grow, even if there are calm days.',
  },
  blackmail: {
    label: 'Threats or blackmail',
    meaning: 'That person uses what you love most to decide for you.',
  },
  coercive_control: {
    label: 'Jealousy, control or isolation',
    meaning: 'It is not love: it takes your freedom and leaves you without support.',
  },
  monitoring: {
    label: 'Monitoring',
    meaning: 'Checking your phone or your location is a form of control.',
  },
  intimidation: {
    label: 'Humiliation or intimidation',
    meaning: 'Insults and fear do harm, even if nobody hits you.',
  },
  unwanted_touching: {
    label: 'Unwanted touching',
    meaning: 'Nobody may touch you without permission. It can be a crime.',
  },
  third_party_harassment: {
    label: 'The harassment reaches those around you',
    meaning: 'Approaching your people or damaging your things can mean it is getting worse.',
  },
  followed: {
    label: 'Being followed',
    meaning: 'Following you or blocking your way is intimidation.',
  },
  work_harassment: {
    label: 'Harassment where you work or study',
    meaning: 'Your job or your grades must never depend on anything sexual.',
  },
  exposure_or_recording: {
    label: 'Exposure or filming',
    meaning: 'It is an assault, even if nobody touches you.',
  },
  unwanted_contact: {
    label: 'Harassment by message or online',
    meaning: 'Pressure through your phone does harm too.',
  },
  economic_control: {
    label: 'Economic control',
    meaning: 'Leaving you without money or papers makes you depend on that person.',
  },
  verbal_harassment: {
    label: 'Harassment by words or gestures',
    meaning: 'If you do not want it, it is not a compliment.',
  },
  avoidance: {
    label: 'Fear is limiting your life',
    meaning: 'You have a right to move around the city without fear.',
  },
};
