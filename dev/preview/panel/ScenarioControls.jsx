import { useEffect, useState } from 'react';

export default function ScenarioControls() {
  const [scenarios, setScenarios] = useState([]);

  useEffect(() => {
    fetch('/scenarios')
      .then(response => response.json())
      .then(setScenarios);
  }, []);

  return Object.entries(Object.groupBy(scenarios, scenario => scenario.group)).map(
    ([group, groupScenarios]) => (
      <section key={group}>
        <h2>{group}</h2>
        {groupScenarios.map(({ id, label }) => (
          <button key={id} onClick={() => fetch(`/scenarios/${id}`, { method: 'POST' })}>
            {label}
          </button>
        ))}
      </section>
    ),
  );
}
