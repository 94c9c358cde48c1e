{% macro render_error(message) %}
  {% if message %}<div class="alert alert-danger" role="alert">{{ message }}</div>{% endif %}
{% endmacro %}

{% macro render_select(name, label, choices, selected_value, empty_label=none) %}
  <label class="form-label" for="{{ name }}">{{ label }}</label>
  <select class="form-select" id="{{ name }}" name="{{ name }}">
    {% if empty_label %}<option value="">{{ empty_label }}</option>{% endif %}
    {% for value, text in choices %}
      <option value="{{ value }}" {{ "selected" if value == selected_value }}>{{ text }}</option>
    {% endfor %}
  </select>
{% endmacro %}

{% macro render_checkboxes(name, label, choices, selected_values) %}
  <div class="form-selectgroup" role="group" aria-label="{{ label }}">
    {% for value, text in choices %}
      <label class="form-selectgroup-item">
        <input class="form-selectgroup-input" type="checkbox" name="{{ name }}" value="{{ value }}"
               {{ "checked" if value in selected_values }}>
        <span class="form-selectgroup-label">{{ text }}</span>
      </label>
    {% endfor %}
  </div>
{% endmacro %}
