import { isScoredStroke } from '../../stores/lessonWork';
import { LayersPanel, Toolbar } from '../canvas';

/** The toolbar of `session`. `tools` defaults to the tools that the current step allows. */
export function LessonToolbar({ session, tools = session.step.toolsAllowed, ...toolbarProps }) {
  const { lesson, step, drawing, tool, changeTool } = session;
  // The step sets the colour only of the strokes that it scores.
  const needsColor = !isScoredStroke(tool, step) && !tools.includes('color');
  // Without the panel, a lift changes no prop of the memoised Toolbar.
  const layersPanel = tools.includes('layers') && (
    <LayersPanel
      drawing={drawing}
      activeLayerId={tool.layerId}
      onSelect={(layerId) => changeTool({ layerId })}
      onChange={session.editDrawing}
    />
  );
  return (
    <Toolbar
      tools={needsColor ? [...tools, 'color'] : tools}
      tool={tool}
      palette={lesson.palette}
      layersPanel={layersPanel}
      canUndo={session.canUndo}
      canRedo={session.canRedo}
      onToolChange={changeTool}
      onUndo={session.undo}
      onRedo={session.redo}
      {...toolbarProps}
    />
  );
}
