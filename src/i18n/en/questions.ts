import type { questions as spanish } from '../es/questions';

export const questions: typeof spanish = {
  private_intimidation: {
    text: 'Does that person insult you, humiliate you or scare you by shouting or breaking things?',
    example: 'they say you are useless, or punch the walls.',
    reason:
      'Abuse does not always leave marks. Humiliating and frightening someone is psychological violence, and the law protects you from it too.',
  },
  private_economic_control: {
    text: 'Do they take your money or documents, or stop you from working or studying?',
    example: 'they keep your pay, hide your ID or make you account for every peso.',
    reason:
      'Without money or papers it is harder to make your own choices. The law recognises that control as economic violence.',
  },
  private_coercive_control: {
    text: 'Do they act jealous, decide who you can talk to or keep you from your people?',
    example: 'they start a fight if you visit your family, or tell you what to wear.',
    reason:
      'Jealousy and control get mistaken for love. They leave you without support and can signal danger even if nobody hits you.',
  },
  private_monitoring: {
    text: 'Do they check your phone or track where you are against your wishes?',
    example: 'they ask for your passwords, read your chats or demand your location.',
    reason:
      'Watching you is a form of control. It may also mean that this phone is not a safe way to ask for help.',
  },
  private_blackmail: {
    text: 'Do they threaten to end their life, take your children, hurt your pets or share intimate photos?',
    example: 'they say “leave me and you will never see the children again”.',
    reason:
      'Using what you love most to force you is violence. What that person chooses to do is not your responsibility.',
  },
  private_escalation: {
    text: 'In recent months, have they treated you worse and worse?',
    example: 'they blow up more often, or do things they never did before.',
    reason:
      'When abuse gets more frequent or more severe, the danger can grow, even if there are calm days.',
  },
  private_separation: {
    text: 'Have they ever threatened or pursued you because you left or wanted to leave?',
    example: 'they say you will regret it, or turn up where you are staying.',
    reason:
      'Separating can be one of the most dangerous times, above all if that person controls you. Knowing this helps you prepare with support.',
  },
  private_physical_violence: {
    text: 'Have they ever hit you, pushed you, burned you or locked you in?',
    example: 'a slap, pulling your hair or leaving you behind a locked door.',
    reason:
      'One assault counts, even if it leaves no marks or they apologise afterwards. It can happen again and be worse.',
  },
  private_sexual_violence: {
    text: 'Have they ever forced you into anything sexual, or done it when you could not decide?',
    example: 'you gave in out of fear, or you were asleep or had been drinking.',
    reason:
      'Nobody may force you, not even your partner. You have a right to free health care, no matter when it happened.',
  },
  private_strangulation: {
    text: 'Have they ever squeezed your neck or stopped you from breathing?',
    example: 'with their hands, an arm or a pillow, even for a few seconds.',
    reason:
      'It is one of the most serious signs of danger to your life. It can cause internal harm without leaving marks.',
  },
  private_weapon: {
    text: 'Have they ever threatened or attacked you with a knife, acid or another weapon, or do they have a gun that scares you?',
    example: 'they pull a knife in an argument, or leave a weapon in sight.',
    reason:
      'With a weapon nearby, an assault can be deadly. The threat counts even if they have never used it.',
  },
  private_death_threat: {
    text: 'Have they ever said they will kill you, or hurt your children or someone you love?',
    example: 'in person or by message, even if they later call it a joke.',
    reason:
      'These threats are serious. They are reason enough to ask for protection, without waiting for anything else to happen.',
  },
  private_fear_for_life: {
    text: 'Have you ever feared for your life because of that person?',
    example: 'you have been afraid to fall asleep, or thought they could kill you.',
    reason:
      'You know your situation better than anyone. Your fear can warn of a danger that these questions miss.',
  },
  private_dependants: {
    text: 'Are you pregnant, or do you look after any children?',
    example: 'your own children, grandchildren or other children in your care.',
    reason:
      'This answer does not change your risk level. It lets us show you options that include them too.',
  },
  private_self_harm: {
    text: 'Have you recently thought about hurting yourself or ending your life?',
    example: 'you have felt that you do not want to go on living.',
    reason:
      'Living with fear or pain is exhausting, and you do not have to carry it alone. You can call [linea-106] for free, at any hour.',
  },
  public_unsafe_route: {
    text: 'Do you have to go through dark or deserted places?',
    example: 'a footbridge, an empty lot or an unlit bus stop.',
    reason:
      'Your route does not change your risk level or make you responsible for anything. It lets us offer ideas for your journeys.',
  },
  public_verbal_harassment: {
    text: 'Has anyone bothered you with sexual comments, gestures or stares?',
    example: 'whistling or remarks about your body in the street or on the bus.',
    reason:
      'Being common does not make it normal. If you do not want it, it is not a compliment: it is a form of violence.',
  },
  public_avoidance: {
    text: 'Have you changed routes, times or activities for fear of harassment?',
    example: 'you take a longer way, or gave up an evening class.',
    reason:
      'Harassment also does harm by taking away your freedom. You have a right to move around the city without fear.',
  },
  public_exposure_or_recording: {
    text: 'Has anyone shown you their genitals, or filmed you in a sexual way without permission?',
    example: 'they touch themselves in front of you, or take photos under your clothes.',
    reason:
      'There can be sexual violence without touching. You can ask for help and tell the Fiscalía, the prosecutor’s office.',
  },
  public_unwanted_touching: {
    text: 'Has anyone touched or rubbed against you sexually without your permission?',
    example: 'someone gropes you or presses against you on TransMilenio.',
    reason:
      'It is sexual violence and can be a crime, even if it lasts seconds or you could not react.',
  },
  public_followed: {
    text: 'Has anyone followed you or blocked your way to scare you?',
    example: 'they get off the bus behind you, or trail you on a motorbike.',
    reason:
      'Following or cornering you is intimidation. Thinking ahead about where to go can help if it happens again.',
  },
  public_unwanted_contact: {
    text: 'Does anyone keep messaging or calling against your wishes, or pressure you with intimate photos?',
    example: 'you block that person and they write again from another account.',
    reason:
      'What happens on your phone is violence too. That persistence can be part of more serious harassment.',
  },
  public_work_harassment: {
    text: 'Does anyone where you work or study make unwanted sexual advances or pressure you?',
    example: 'they offer a shift, a contract or a grade in return for something sexual.',
    reason:
      'It can be sexual harassment even if it happens once or comes from a peer. There is a way to file a complaint.',
  },
  public_third_party_harassment: {
    text: 'Has someone who harasses you damaged your things, or approached your people to reach you?',
    example: 'they scratch your door, or ask your friends about you.',
    reason: 'When harassment reaches your belongings or your people, it may be getting worse.',
  },
  public_stalking: {
    text: 'Has the same person scared you more than once by watching or waiting for you where you live, work or study?',
    example: 'you see them on several days outside your home or your work.',
    reason:
      'Someone who knows your routine and keeps coming back is a serious sign, even if they have not touched you.',
  },
  public_partner_pursuit: {
    text: 'Has a partner or ex-partner followed or watched you in the street?',
    example: 'they turn up without being told where you are, or send someone to follow you.',
    reason:
      'Being pursued by a partner or ex-partner is a serious sign of danger, above all after a break-up.',
  },
  public_threat: {
    text: 'Has anyone threatened to kill, rape or injure you?',
    example: 'in person, online or through someone else.',
    reason:
      'A threat is reason enough to ask for protection. You do not have to wait for it to be carried out.',
  },
  public_weapon: {
    text: 'Has anyone threatened or attacked you with a weapon, acid or fire?',
    example: 'they showed you a knife, or said they would burn you.',
    reason:
      'Weapons and chemicals can cause very serious harm. The threat counts even if they were not used.',
  },
  public_physical_attack: {
    text: 'Has anyone hit you, held you or tried to take you away by force?',
    example: 'they grabbed you, pulled you towards a car or would not let you out.',
    reason:
      'It is a serious assault even if you got away or have no marks. You can ask for care and protection.',
  },
  public_sexual_violence: {
    text: 'Has anyone forced or tried to force you into anything sexual, or do you think you were drugged?',
    example: 'they did not stop when you asked, or you woke up with no memory of what happened.',
    reason:
      'It is a medical emergency and never your fault. You must be treated for free, no matter when it happened.',
  },
};
