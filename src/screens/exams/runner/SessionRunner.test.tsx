import type { PracticeTest } from '@garaa/domain/exams/practiceTest';
import type { Question } from '@garaa/domain/exams/question';
import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { answerDialog } from '../../../../test/helpers/answerDialog';
import {
  buildChoices,
  buildPracticeTest,
  buildSection,
  buildSession,
  QUESTIONS,
} from '../../../../test/helpers/examBuilders';
import { renderWithProviders } from '../../../../test/helpers/renderWithProviders';
import { createSessionStore } from '../../../queries/exams/sessionStore';
import * as questionLayout from '../components/QuestionLayout';
import { SessionRunner } from './SessionRunner';

jest.mock('../components/QuestionLayout', () => ({
  QuestionLayout: jest.fn(jest.requireActual('../components/QuestionLayout').QuestionLayout),
}));

const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => undefined };
const TWO_SECTIONS = buildPracticeTest([
  buildSection(buildChoices(3)),
  buildSection(buildChoices(1), { skill: 'listening', title: 'Сонсох' }),
]);

function startTest(test: PracticeTest = TWO_SECTIONS) {
  const store = createSessionStore(buildSession(test), jest.fn());
  renderWithProviders(
    <NavigationContext value={FOCUSED_NAVIGATION}>
      <SessionRunner store={store} onSubmitted={jest.fn()} />
    </NavigationContext>,
  );
  pressLabel('Эхлэх');
  return store;
}

const startQuestion = (question: Question) =>
  startTest(buildPracticeTest([buildSection([question])]));
const pressLabel = (label: string | RegExp) => fireEvent.press(screen.getByLabelText(label));
const typeAnswer = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Таны хариулт'), text);
const advanceSeconds = (seconds: number) => act(() => jest.advanceTimersByTime(seconds * 1000));

function setAppState(state: string) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => listener(state));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the timer', () => {
  it('ticks without rendering the question again', () => {
    startTest();
    jest.mocked(questionLayout.QuestionLayout).mockClear();
    advanceSeconds(5);
    expect(screen.getByText('9:55')).toBeOnTheScreen();
    expect(questionLayout.QuestionLayout).not.toHaveBeenCalled();
  });

  it('stops while the app is in the background', () => {
    startTest();
    advanceSeconds(2);
    setAppState('background');
    advanceSeconds(300);
    setAppState('active');
    advanceSeconds(1);
    expect(screen.getByText('9:57')).toBeOnTheScreen();
  });

  it.each([3_600_000, -3_600_000])("ignores the phone's clock moving by %i ms", (offsetMs) => {
    startTest();
    jest.setSystemTime(Date.now() + offsetMs);
    advanceSeconds(1);
    expect(screen.getByText('9:59')).toBeOnTheScreen();
  });

  it('can be hidden', () => {
    startTest();
    pressLabel(/^Цагийг нуух/);
    expect(screen.queryByText('10:00')).toBeNull();
  });

  it('shows again for the last minute', () => {
    startTest();
    pressLabel(/^Цагийг нуух/);
    advanceSeconds(541);
    expect(screen.getByText('0:59')).toBeOnTheScreen();
  });

  it('ends the section at zero', () => {
    startTest();
    advanceSeconds(600);
    expect(screen.getByText('Хэсэг 2 / 2')).toBeOnTheScreen();
  });
});

describe('the question grid', () => {
  it('shows which questions are answered and flagged', () => {
    startTest();
    pressLabel('north');
    pressLabel('Тэмдэглэх');
    pressLabel('Асуултууд, 1 / 3');
    expect(screen.getByLabelText('Асуулт 1 · Хариулсан · Тэмдэглэсэн')).toBeOnTheScreen();
  });

  it('opens the chosen question', () => {
    startTest();
    pressLabel('Асуултууд, 1 / 3');
    pressLabel('Асуулт 3 · Хариулаагүй');
    expect(screen.getByText('Question 3')).toBeOnTheScreen();
  });

  it('names the unanswered questions before ending the section', async () => {
    startTest();
    pressLabel('north');
    pressLabel('Асуултууд, 1 / 3');
    pressLabel('Хэсгийг дуусгах');
    expect(screen.getByText(/^2 асуултад хариулаагүй байна/)).toBeOnTheScreen();
    await act(() => answerDialog('Дуусгах'));
    expect(await screen.findByText('Хэсэг 2 / 2')).toBeOnTheScreen();
  });
});

describe('answering', () => {
  it("keeps a group's audio playing on the next question", () => {
    const groups = [{ audioKey: 'clip', questions: [QUESTIONS.choice, QUESTIONS.text] }];
    startTest(buildPracticeTest([buildSection([], { groups })]));
    pressLabel('Тоглуулах');
    pressLabel('Дараах');
    expect(screen.getByTestId('audio-player')).toBeBusy();
  });

  it('turns autocorrect off', () => {
    startQuestion(QUESTIONS.text);
    expect(screen.getByLabelText('Таны хариулт').props).toMatchObject({
      autoCorrect: false,
      spellCheck: false,
    });
  });

  it.each([
    ['text', 'the city centre', 'Үгийн хязгаар хэтэрлээ: 2 хүртэл үг бичнэ.'],
    ['number', '3,5', 'Таслал, нэгжгүйгээр 12, 7/2 эсвэл 3.5 гэж бичнэ.'],
    ['writing', 'A well-known  fact\nindeed', '4 / 100 үг'],
  ] as const)('responds to the %s answer %j', (type, answer, expectedText) => {
    startQuestion(QUESTIONS[type]);
    typeAnswer(answer);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the essay when a paste would exceed the limit', () => {
    const store = startQuestion(QUESTIONS.writing);
    typeAnswer('Draft');
    typeAnswer('a'.repeat(10_001));
    expect(store.getSession().progress.answers).toEqual({ '0-0': 'Draft' });
  });

  it('builds a sentence from the tiles that stay chosen', () => {
    const store = startQuestion(QUESTIONS.sentenceBuilding);
    ['where', 'are', 'are: буцаах', 'is', 'it'].forEach(pressLabel);
    expect(store.getSession().progress.answers).toEqual({ '0-0': '2 1 0' });
  });

  it('counts down the response after the preparation', () => {
    startQuestion(QUESTIONS.speaking);
    pressLabel('Бэлтгэж эхлэх (15 сек)');
    advanceSeconds(20);
    expect(screen.getByLabelText('Яриарай: 0:40')).toBeOnTheScreen();
  });
});
